import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { createTileLabels } from '@/core/roster/tileLabels';
import { joinParts } from '@/i18n/format';
import { profileStore } from '@/state/profile';
import { usePalette } from '@/theme/useTheme';
import { useContentWidth } from '@/theme/useWindowSize';

import { usePositionValue } from '../shared/run/usePositionValue';
import { AthleteGrid } from './AthleteGrid';
import { Readout, Readouts } from './Readouts';
import { TeamFooter } from './TeamFooter';
import { useTestRunStyles } from './TestRunScreen.styles';
import {
  describeInstruction,
  getPhaseLabel,
  useBeepProgress,
  useNextBeepText,
  usePause,
  type TestRunViewProps,
} from './testRunView';

const NextBeepReadout = ({ run, ...props }: { run: BeepRun; fontSize: number; color: string }) => {
  const { t } = useTranslation();
  return (
    <Readout
      label={t('testRun.nextBeep')}
      value={useNextBeepText(run)}
      isLast
      testID="countdown"
      {...props}
    />
  );
};

const BeepBar = ({ run, color }: { run: BeepRun; color: string }) => {
  const styles = useTestRunStyles();
  const progress = usePositionValue(useBeepProgress(run));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View style={styles.barTrack}>
      <Animated.View style={[styles.barFill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
};

/** Everything around the grid keeps a constant height, so that the tiles never move. */
export const TeamView = (props: TestRunViewProps) => {
  const { run, phase } = props;
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const { text: color } = usePalette().phases[phase.kind];
  const fontSize = useContentWidth() * 0.18;
  const { people } = run.setup;
  const labels = useMemo(() => createTileLabels(people.map(({ name = '' }) => name)), [people]);
  const pause = usePause();
  const isSoundOff = profileStore.useSelector(({ volume }) => volume === 0);

  return (
    <>
      <View style={styles.teamHeader}>
        <Readouts {...props} fontSize={fontSize}>
          <NextBeepReadout run={run} fontSize={fontSize} color={color} />
        </Readouts>
        <BeepBar run={run} color={color} />
        <Text
          role="heading"
          variant="figure"
          aria-live="polite"
          testID="phase"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.teamPhase, { color }]}
        >
          {joinParts(
            getPhaseLabel(phase),
            isSoundOff && t('run.soundOff'),
            describeInstruction(props) ?? (run.stops.length === 0 && t('testRun.tapHint')),
          )}
        </Text>
        {pause && (
          <View role="alert" style={styles.teamPause}>
            <Text variant="small" allowFontScaling={false}>
              {pause.message}
            </Text>
          </View>
        )}
      </View>
      <AthleteGrid people={people} labels={labels} />
      <TeamFooter run={run} labels={labels} />
    </>
  );
};
