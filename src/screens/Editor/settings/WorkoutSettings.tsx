import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Text';
import { setRoundCount } from '@/core/workouts/draft';
import { WORKOUT_LIMITS } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';

import { useEditorStyles } from '../EditorScreen.styles';
import { PasteListButton } from '../rounds/PasteListButton';
import { CountStepper } from './CountStepper';
import { DistanceButton } from './DistanceButton';
import { FormatPicker } from './FormatPicker';
import { PhaseTiles } from './PhaseTiles';
import { PyramidFields } from './PyramidFields';

/** Everything above the list of rounds. */
export const WorkoutSettings = () => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { editDraft, updateDraft } = useDraftStore();
  const format = useDraft((state) => state.draft.format);
  const sets = useDraft((state) => state.draft.sets);
  const roundCount = useDraft((state) => state.draft.rounds.length);

  return (
    <View style={styles.settings}>
      <FormatPicker />
      {format === 'pyramid' && <PyramidFields />}
      <PhaseTiles hasWork={format !== 'pyramid'} />
      {format === 'distance' && <DistanceButton />}
      <View style={layout.columns}>
        <CountStepper
          label={t('workout.rounds')}
          decreaseLabel={t('editor.fewerRounds')}
          increaseLabel={t('editor.moreRounds')}
          value={roundCount}
          max={WORKOUT_LIMITS.maxRounds}
          onChange={(count) => editDraft((draft) => setRoundCount(draft, count))}
        />
        <CountStepper
          label={t('workout.sets')}
          decreaseLabel={t('editor.fewerSets')}
          increaseLabel={t('editor.moreSets')}
          value={sets}
          max={WORKOUT_LIMITS.maxSets}
          onChange={(count) => updateDraft({ sets: count })}
        />
      </View>
      <View style={layout.spreadRow}>
        <Caption>{t('editor.exercises')}</Caption>
        <PasteListButton />
      </View>
    </View>
  );
};
