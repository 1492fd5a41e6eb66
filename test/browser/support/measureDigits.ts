/** Returns the painted height in px of a digit in the element's font. */
export const measureDigitHeight = (locator) =>
  locator.evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d');
    context.font = `${fontSize} ${fontFamily}`;
    return context.measureText('1').actualBoundingBoxAscent;
  });
