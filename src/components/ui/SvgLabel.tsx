import { Text, type TextProps } from 'react-native-svg';

import { DISPLAY_FONT } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

/** The library's types merge SVG's `x` and `y` attributes with its deprecated transform props. */
export type Positioned<Props> = Omit<Props, 'x' | 'y'> & { x: number; y: number };

export const SvgLabel = (props: Positioned<TextProps>) => (
  <Text
    fill={usePalette().text}
    fontFamily={DISPLAY_FONT.fontFamily}
    fontSize={17}
    textAnchor="middle"
    {...props}
  />
);
