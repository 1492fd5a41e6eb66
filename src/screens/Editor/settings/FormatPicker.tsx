import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { setFormat } from '@/core/workouts/draft';
import { WORKOUT_FORMATS, type WorkoutFormat } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';

export const FormatPicker = () => {
  const { t } = useTranslation();
  const { editDraft } = useDraftStore();
  const format = useDraft((state) => state.draft.format);

  const changeFormat = (newFormat: WorkoutFormat) => {
    if (newFormat === format) return;
    editDraft((draft) => ({
      ...setFormat(draft, newFormat),
      // The name follows the format until the user gives it one of their own.
      name: draft.name === t(`format.${format}`) ? t(`format.${newFormat}`) : draft.name,
    }));
  };

  return (
    <>
      <ChipGroup
        label={t('editor.format')}
        arrangement="scroll"
        options={WORKOUT_FORMATS.map((value) => ({
          value,
          label: t(`format.${value}`),
          testID: `format-${value}`,
        }))}
        value={format}
        onChange={changeFormat}
      />
      <Text variant="small" tone="muted">
        {t(`formatHint.${format}`)}
      </Text>
    </>
  );
};
