import { G, Path, Rect, type RectProps } from 'react-native-svg';

import { SvgLabel, type Positioned } from '@/components/ui/SvgLabel';
import { formatExactMetres } from '@/i18n/workoutText';
import { usePalette } from '@/theme/useTheme';

export const VIEW_WIDTH = 320;
export const VIEW_HEIGHT = 136;

export const Surface = (props: Positioned<RectProps>) => <Rect {...props} />;

export const Cone = ({ x, y }: { x: number; y: number }) => (
  <Path d={`M${x} ${y - 7}l6 12h2v2h-16v-2h2z`} fill={usePalette().accent} />
);

interface RunArrowProps {
  x: number;
  y: number;
  length: number;
  angle?: number;
  isOneWay?: boolean;
}

/** The runner's path, from (x, y) in the direction of `angle` degrees. */
export const RunArrow = ({ x, y, length, angle = 0, isOneWay }: RunArrowProps) => (
  <G transform={`translate(${x} ${y}) rotate(${angle})`}>
    <Path
      d={`M0 0H${length}m-8 -6l8 6l-8 6${isOneWay ? '' : 'M8 -6L0 0l8 6'}`}
      fill="none"
      stroke={usePalette().phases.work.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </G>
);

/** A dimension line along the bottom edge, with its length beneath. */
export const Dimension = ({
  fromX,
  toX,
  distanceM,
}: {
  fromX: number;
  toX: number;
  distanceM: number;
}) => (
  <>
    <Path d={`M${fromX} 104v8m0 -4H${toX}m0 -4v8`} fill="none" stroke={usePalette().muted} />
    <SvgLabel x={(fromX + toX) / 2} y={130}>
      {formatExactMetres(distanceM)}
    </SvgLabel>
  </>
);
