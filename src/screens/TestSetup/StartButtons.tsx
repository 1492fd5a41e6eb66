import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { useShowDialog } from '@/components/modals/DialogHost';
import { Button } from '@/components/ui/Button';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { TestSetup } from '@/core/fieldTests/scoring';
import { createTimerPlan } from '@/core/fieldTests/timerPlan';
import { getTestName } from '@/i18n/testText';
import { useAppNavigation } from '@/navigation/routes';
import { profileStore } from '@/state/profile';
import { startTestRun } from '@/state/run/testRun';
import { startWorkoutRun } from '@/state/run/workoutRun';

interface StartButtonsProps extends Pick<TestSetup, 'protocol' | 'mode'> {
  /** Returns the setup, or shows what is missing and returns undefined. */
  validateSetup: () => TestSetup | undefined;
}

export const StartButtons = ({ protocol, mode, validateSetup }: StartButtonsProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const { beeps } = FIELD_TESTS[protocol];
  const timerPlan = createTimerPlan({ protocol, mode }, getTestName(protocol));
  const canStart = beeps !== undefined || timerPlan !== undefined;

  const startRun = (setup: TestSetup) => {
    if (beeps) {
      startTestRun(setup, beeps);
      navigation.navigate('TestRun');
    } else if (timerPlan) {
      startWorkoutRun(timerPlan, protocol, setup);
      navigation.navigate('Run');
    }
  };

  const requestStart = () => {
    const setup = validateSetup();
    if (!setup) return;
    Keyboard.dismiss();
    if (profileStore.getState().volume > 0) {
      startRun(setup);
      return;
    }
    showDialog({
      title: t('run.soundOff'),
      message: t('setup.soundOffMessage'),
      confirmLabel: t('setup.startAnyway'),
      onConfirm: () => startRun(setup),
    });
  };

  const openForm = () => {
    const setup = validateSetup();
    if (setup) navigation.navigate('ResultForm', { setup });
  };

  return (
    <ButtonRow>
      <Button
        variant={canStart ? 'secondary' : 'primary'}
        label={t('setup.enterResult')}
        testID="enter-result"
        onPress={openForm}
      />
      {canStart && (
        <Button
          icon="play"
          label={t(beeps ? 'setup.start' : 'setup.startTimer')}
          testID="start"
          onPress={requestStart}
        />
      )}
    </ButtonRow>
  );
};
