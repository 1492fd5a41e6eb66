import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getLane } from '@/theme/lane';
import { usePalette } from '@/theme/useTheme';

import { usePositionValue } from './usePositionValue';

export const LANE_STROKE_WIDTH = 13;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ProgressLaneProps {
  width: number;
  height: number;
  color: string;
  /** A stable function from the playback position to the filled fraction. */
  getFill: (positionSec: number) => number;
}

/** The running-track lane that fills around the digits. */
export const ProgressLane = memo(({ width, height, color, getFill }: ProgressLaneProps) => {
  const palette = usePalette();
  const { path, length } = getLane({
    width,
    height,
    strokeWidth: LANE_STROKE_WIDTH,
    cornerRatio: 0.37,
  });
  // Android redraws the whole SVG for each change, so the offset moves in half-pixel steps.
  const getOffset = useCallback(
    (positionSec: number) => Math.round(2 * length * (1 - getFill(positionSec))) / 2,
    [length, getFill],
  );
  const offset = usePositionValue(getOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} fill="none">
        <Path d={path} stroke={palette.overlay} strokeWidth={LANE_STROKE_WIDTH} />
        <AnimatedPath
          d={path}
          stroke={color}
          strokeWidth={LANE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[length, length]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
});
ProgressLane.displayName = 'ProgressLane';
