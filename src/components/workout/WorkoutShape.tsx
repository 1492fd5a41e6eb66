import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { groupItems } from '@/core/arrays';
import { GET_READY_SEC, getPhaseSec, type PhaseKind } from '@/core/timeline/timeline';
import { listWorkoutPhases } from '@/core/timeline/workoutTimeline';
import { getTotalSec, type WorkoutPlan } from '@/core/workouts/workout';
import { usePalette } from '@/theme/useTheme';

const VIEW_WIDTH = 330;
const HEIGHT_RATIOS: Record<PhaseKind, number> = {
  ready: 0,
  warmup: 0.55,
  work: 1,
  rest: 0.32,
  cooldown: 0.55,
};

/** Draws a workout as bars: width is time, and height is effort. */
export const WorkoutShape = memo(
  ({ plan, height = 22 }: { plan: WorkoutPlan; height?: number }) => {
    const palette = usePalette();
    const phases = listWorkoutPhases(plan).slice(1);
    // Every bar gets a base width, so that a 10 s sprint shows beside a 15 min warm-up.
    const baseWidth = Math.min(4, VIEW_WIDTH / 2 / phases.length);
    const widthPerSec = (VIEW_WIDTH - baseWidth * phases.length) / getTotalSec(plan);
    // A round-joined stroke rounds the corners. The rest of the base width is the gap.
    const strokeWidth = baseWidth * 0.6;

    const bars = phases.map((phase, index) => {
      const left =
        (phase.startSec - GET_READY_SEC) * widthPerSec + index * baseWidth + strokeWidth / 2;
      const barHeight = height * HEIGHT_RATIOS[phase.kind] - strokeWidth;
      const path = `M${left} ${height - strokeWidth / 2}v${-barHeight}h${getPhaseSec(phase) * widthPerSec}v${barHeight}z`;
      return { kind: phase.kind, path };
    });

    return (
      <View aria-hidden>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          {[...groupItems(bars, (bar) => bar.kind)].map(([kind, kindBars]) => (
            <Path
              key={kind}
              d={kindBars.map((bar) => bar.path).join('')}
              fill={palette.phases[kind].fill}
              stroke={palette.phases[kind].fill}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    );
  },
);
WorkoutShape.displayName = 'WorkoutShape';
