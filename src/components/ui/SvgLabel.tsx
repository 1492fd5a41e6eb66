import { Text, type TextProps } from 'react-native-svg';

import { DISPLAY_FONT } from '@/theme/metrics';
import { usePalette } from '@/theme/useTheme';

export const SvgLabel = (props: TextProps) => (
  <Text
    fill={usePalette().text}
    fontFamily={DISPLAY_FONT.fontFamily}
    fontSize={17}
    textAnchor="middle"
    {...props}
  />
);
