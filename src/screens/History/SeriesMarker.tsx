import { Path } from 'react-native-svg';

import { getItemAt } from '@/core/arrays';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/useTheme';

/** Circle, square, diamond and triangle, so that the series differ in more than colour. */
const MARKER_PATHS = [
  'M-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0z',
  'M-4 -4h8v8h-8z',
  'M0 -5.5l5.5 5.5l-5.5 5.5l-5.5 -5.5z',
  'M0 -5l5.5 9h-11z',
];

export const getSeriesColor = ({ accentText, phases }: Palette, seriesIndex: number): string => {
  const colors = [
    accentText,
    phases.rest.text,
    phases.work.text,
    phases.cooldown.text,
    phases.warmup.text,
  ];
  return getItemAt(colors, seriesIndex % colors.length);
};

interface SeriesMarkerProps {
  seriesIndex: number;
  x: number;
  y: number;
  scale?: number;
}

export const SeriesMarker = ({ seriesIndex, x, y, scale = 1 }: SeriesMarkerProps) => {
  const palette = usePalette();
  const color = getSeriesColor(palette, seriesIndex);
  return (
    <Path
      d={getItemAt(MARKER_PATHS, seriesIndex % MARKER_PATHS.length)}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={seriesIndex < MARKER_PATHS.length ? palette.card : color}
      stroke={color}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  );
};
