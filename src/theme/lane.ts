interface LaneShape {
  width: number;
  height: number;
  strokeWidth: number;
  /** The corner radius as a fraction of the shorter side. 0.5 gives semicircular bends. */
  cornerRatio: number;
}

/** Returns the SVG path of a running-track lane, clockwise from the top centre, and its length. */
export const getLane = ({ width, height, strokeWidth, cornerRatio }: LaneShape) => {
  const inset = strokeWidth / 2;
  const right = width - inset;
  const bottom = height - inset;
  const radius = (Math.min(width, height) - strokeWidth) * cornerRatio;
  const getArcTo = (x: number, y: number) => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  const path = [
    `M${width / 2} ${inset}`,
    `H${right - radius}`,
    getArcTo(right, inset + radius),
    `V${bottom - radius}`,
    getArcTo(right - radius, bottom),
    `H${inset + radius}`,
    getArcTo(inset, bottom - radius),
    `V${inset + radius}`,
    getArcTo(inset + radius, inset),
    `H${width / 2}`,
  ].join('');
  const straightLength = 2 * (width + height - 2 * strokeWidth) - 8 * radius;
  return { path, length: straightLength + 2 * Math.PI * radius };
};
