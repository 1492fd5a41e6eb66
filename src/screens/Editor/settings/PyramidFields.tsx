import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { setPyramid } from '@/core/workouts/draft';
import { validatePyramid, type PyramidSettings } from '@/core/workouts/pyramid';
import { WORKOUT_LIMITS } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';

import { DurationButton } from '../wheel/DurationButton';

const DURATION_SETTINGS = ['shortestSec', 'stepSec', 'peakSec'] as const;

export const PyramidFields = () => {
  const { t } = useTranslation();
  const { editDraft } = useDraftStore();
  const pyramid = useDraft((state) => state.draft.pyramid);
  const errorCode = validatePyramid(pyramid);
  const updatePyramid = (changes: Partial<PyramidSettings>) =>
    editDraft((draft) => setPyramid(draft, { ...pyramid, ...changes }));

  return (
    <>
      <View style={layout.wrappingRow}>
        {DURATION_SETTINGS.map((setting) => (
          <DurationButton
            key={setting}
            kind="work"
            caption={t(`editor.pyramid.${setting}`)}
            title={t(`editor.pyramid.${setting}`)}
            valueSec={pyramid[setting]}
            onChange={(valueSec) => updatePyramid({ [setting]: valueSec })}
          />
        ))}
      </View>
      <ErrorText message={errorCode && t(`editor.errors.${errorCode}`, WORKOUT_LIMITS)} />
      <ChipGroup
        label={t('format.pyramid')}
        arrangement="fill"
        options={[
          { value: false, label: t('editor.pyramid.up') },
          { value: true, label: t('editor.pyramid.upAndDown') },
        ]}
        value={pyramid.isUpAndDown}
        onChange={(isUpAndDown) => updatePyramid({ isUpAndDown })}
      />
    </>
  );
};
