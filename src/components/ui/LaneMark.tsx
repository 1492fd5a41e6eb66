import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getLane } from '@/theme/lane';
import { usePalette } from '@/theme/useTheme';

const FILLED_FRACTION = 0.68;

/** The app's logo: a running-track lane, part of the way through a lap. */
export const LaneMark = ({ width }: { width: number }) => {
  const palette = usePalette();
  const height = width * 0.66;
  const strokeWidth = width * 0.12;
  const { path, length } = getLane({ width, height, strokeWidth, cornerRatio: 0.5 });
  return (
    <View aria-hidden>
      <Svg width={width} height={height} fill="none">
        <Path d={path} stroke={palette.control} strokeWidth={strokeWidth} />
        <Path
          d={path}
          stroke={palette.accent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[length * FILLED_FRACTION, length]}
        />
      </Svg>
    </View>
  );
};
