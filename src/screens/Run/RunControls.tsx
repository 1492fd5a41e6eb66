import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { blockSecondTap } from '@/components/ui/DoubleTapGuard';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Phase } from '@/core/timeline/timeline';
import type { WorkoutPlan } from '@/core/workouts/workout';
import { pausePlayback, resumePlayback, usePlayback } from '@/state/run/playback';
import { rewindPhase, skipPhase } from '@/state/run/workoutRun';
import { usePalette } from '@/theme/useTheme';
import { useIsCompactHeight } from '@/theme/useWindowSize';

import { useRunStyles } from './RunScreen.styles';

interface RunControlsProps {
  plan: WorkoutPlan;
  phase: Phase;
  isTest: boolean;
}

/** Done turns into Skip, so a double tap would skip the rest too. */
const finishDistance = () => {
  skipPhase();
  blockSecondTap();
};

export const RunControls = ({ plan, phase, isTest }: RunControlsProps) => {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const palette = usePalette();
  const isCompact = useIsCompactHeight();
  const isPlaying = usePlayback(({ status }) => status === 'playing');
  const isDistanceWork =
    phase.kind === 'work' && plan.rounds[phase.roundIndex]?.distanceM !== undefined;
  // One stray tap must not restart or end the 12 minutes of a Cooper test.
  const isSeekLocked = isTest && phase.kind === 'work' && !isDistanceWork;
  const sideButtonProps = { size: 56, backgroundColor: palette.overlay, disabled: isSeekLocked };

  return (
    <View style={styles.controls}>
      <View style={styles.controlCell}>
        <RoundButton
          icon="play-skip-back"
          label={t('run.previous')}
          onPress={rewindPhase}
          {...sideButtonProps}
        />
      </View>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'run.pause' : 'run.resume')}
        testID="pause"
        size={isCompact ? 64 : 84}
        tone="page"
        backgroundColor={palette.phases[phase.kind].text}
        onPress={isPlaying ? pausePlayback : resumePlayback}
      />
      <View style={styles.controlCell}>
        {isDistanceWork ? (
          <Button
            label={t('common.done')}
            testID="skip"
            style={styles.doneButton}
            onPress={finishDistance}
          />
        ) : (
          <RoundButton
            icon="play-skip-forward"
            label={t('run.skip')}
            testID="skip"
            onPress={skipPhase}
            {...sideButtonProps}
          />
        )}
      </View>
    </View>
  );
};
