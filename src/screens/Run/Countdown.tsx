import { use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/components/layout/MeasuredView';
import { ReducedMotionContext } from '@/components/layout/reducedMotion';
import { formatCountdown } from '@/core/duration';
import {
  COUNTDOWN_SEC,
  getPhaseAt,
  getProgress,
  getWholeSecUntil,
  type Phase,
  type Timeline,
} from '@/core/timeline/timeline';
import { usePlayback } from '@/state/run/playback';
import { usePalette } from '@/theme/useTheme';

import { LaneDigits } from '../shared/run/LaneDigits';
import { ProgressLane } from '../shared/run/ProgressLane';
import { usePositionValue } from '../shared/run/usePositionValue';

const SWELL_RATIO = 0.07;

const RemainingDigits = ({ phase, ...size }: Size & { phase: Phase }) => {
  const remainingSec = usePlayback(({ positionSec }) =>
    getWholeSecUntil(phase.endSec, positionSec),
  );
  return <LaneDigits text={formatCountdown(remainingSec)} {...size} />;
};

export const Countdown = ({
  timeline,
  phase,
  ...size
}: Size & { timeline: Timeline; phase: Phase }) => {
  const palette = usePalette();
  const isMotionReduced = use(ReducedMotionContext);
  const getFill = useCallback(
    (positionSec: number) => getProgress(getPhaseAt(timeline, positionSec), positionSec),
    [timeline],
  );

  // The digits swell on each closing tick, and settle before the next.
  const getScale = useCallback(
    (positionSec: number) => {
      const remainingSec = getPhaseAt(timeline, positionSec).endSec - positionSec;
      if (isMotionReduced || remainingSec > COUNTDOWN_SEC) return 1;
      return 1 + SWELL_RATIO * (remainingSec % 1) ** 4;
    },
    [timeline, isMotionReduced],
  );
  const scale = usePositionValue(getScale);
  const swellStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={size}>
      <ProgressLane color={palette.phases[phase.kind].text} getFill={getFill} {...size} />
      <Animated.View style={[StyleSheet.absoluteFill, swellStyle]}>
        <RemainingDigits phase={phase} {...size} />
      </Animated.View>
    </View>
  );
};
