import { use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ReducedMotionContext } from '@/components/layout/reducedMotion';
import { usePlayback } from '@/state/run/playback';

import { useRunStyles } from './RunScreen.styles';

const FLASH_MS = 240;

/** One brief flash per random cue. It is a signal, so reduced motion dims it but keeps it. */
export const CueFlash = () => {
  const styles = useRunStyles();
  const peakOpacity = use(ReducedMotionContext) ? 0.25 : 0.75;
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      usePlayback.subscribe((state, previous) => {
        if (state.cueCount === previous.cueCount) return;
        opacity.set(peakOpacity);
        opacity.set(withTiming(0, { duration: FLASH_MS, reduceMotion: ReduceMotion.Never }));
      }),
    [opacity, peakOpacity],
  );

  return (
    <Animated.View testID="cue-flash" style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
  );
};
