import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Caption, Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import { convertDraftToWorkout } from '@/core/workouts/draft';
import { validateWorkout } from '@/core/workouts/validateWorkout';
import { getTotalSec, WORKOUT_LIMITS } from '@/core/workouts/workout';
import { useIsKeyboardVisible } from '@/device/keyboard';
import { useAppNavigation } from '@/navigation/routes';
import { useDraft, useDraftStore } from '@/state/draft';
import { saveWorkout } from '@/state/workouts';
import { layout } from '@/theme/layoutStyles';

import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useEditorStyles } from './EditorScreen.styles';

/** On a shorter window, the bar gives way to the keyboard so that the focused round stays visible. */
const MIN_HEIGHT_WITH_KEYBOARD = 740;

export const SaveBar = () => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const navigation = useAppNavigation();
  const draftStore = useDraftStore();
  const totalSec = useDraft((state) => getTotalSec(state.draft));
  const allowLeaving = useLeaveGuard(useDraft((state) => draftStore.hasChanges(state.draft)));
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height } = useWindowDimensions();

  const saveDraft = () => {
    const workout = convertDraftToWorkout(draftStore.getState().draft);
    const [saveError] = validateWorkout(workout);
    draftStore.setState({ saveError });
    if (saveError) return;
    saveWorkout(workout);
    allowLeaving();
    navigation.goBack();
  };

  if (isKeyboardVisible && height < MIN_HEIGHT_WITH_KEYBOARD) return null;
  return (
    <>
      <ErrorText
        message={
          totalSec > WORKOUT_LIMITS.maxTotalSec ? t('editor.errors.totalTooLong') : undefined
        }
      />
      <View style={layout.spreadRow}>
        <View accessible>
          <Caption>{t('workout.total')}</Caption>
          <Text variant="title" testID="total-time" style={styles.total}>
            {formatClock(totalSec)}
          </Text>
        </View>
        <Button
          label={t('common.save')}
          testID="save"
          style={styles.saveButton}
          onPress={saveDraft}
        />
      </View>
    </>
  );
};
