import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MeasuredView, type Size } from '@/components/layout/MeasuredView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Caption, Text } from '@/components/ui/Text';
import type { BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { getTestName } from '@/i18n/testText';
import { profileStore } from '@/state/profile';
import { requestTestStop, resumeTestRun } from '@/state/run/testRun';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';
import { useContentWidth } from '@/theme/useWindowSize';

import { LaneDigits } from '../shared/run/LaneDigits';
import { PhaseBadge } from '../shared/run/PhaseBadge';
import { ProgressLane } from '../shared/run/ProgressLane';
import { Readouts } from './Readouts';
import { useTestRunStyles } from './TestRunScreen.styles';
import {
  describeInstruction,
  getPhaseLabel,
  useBeepProgress,
  useNextBeepText,
  usePause,
  type TestRunViewProps,
} from './testRunView';

const NextBeepDigits = ({ run, ...size }: Size & { run: BeepRun }) => (
  <LaneDigits text={useNextBeepText(run)} {...size} />
);

export const SoloView = (props: TestRunViewProps) => {
  const { run, phase } = props;
  const { t } = useTranslation();
  const styles = useTestRunStyles();
  const palette = usePalette();
  const contentWidth = useContentWidth();
  const getFill = useBeepProgress(run);
  const pause = usePause();
  const isSoundOff = profileStore.useSelector(({ volume }) => volume === 0);
  const instruction = describeInstruction(props);

  return (
    <>
      <View style={layout.row}>
        <Text role="heading" variant="heading" style={layout.fill}>
          {getTestName(run.setup.protocol)}
        </Text>
        <PhaseBadge kind={phase.kind} label={getPhaseLabel(phase)} />
      </View>
      <Readouts {...props} fontSize={contentWidth * 0.26} />
      <MeasuredView style={styles.stage}>
        {({ width, height }) => {
          const size = { width, height: Math.min(height - 24, width * 0.83) };
          return (
            <View style={layout.tightStack}>
              <View style={size}>
                <ProgressLane color={palette.phases[phase.kind].text} getFill={getFill} {...size} />
                <NextBeepDigits run={run} {...size} />
              </View>
              <Caption style={layout.centredText}>{t('testRun.nextBeep')}</Caption>
            </View>
          );
        }}
      </MeasuredView>
      {instruction !== undefined && (
        <Text variant="title" aria-live="polite" testID="instruction" style={layout.centredText}>
          {instruction}
        </Text>
      )}
      {isSoundOff && <Notice icon="volume-mute" message={t('run.soundOff')} />}
      {pause && (
        <>
          <Notice isError message={pause.message} />
          <Button icon="play" label={pause.actionLabel} onPress={resumeTestRun} />
        </>
      )}
      <Button
        variant={pause ? 'overlay' : 'primary'}
        icon="stop"
        label={t('run.stop')}
        testID="stop"
        style={!pause && styles.soloStop}
        onPress={requestTestStop}
      />
    </>
  );
};
