import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/modals/ToastHost';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { hasCustomTimes, restoreFormat, setFormat, type Draft } from '@/core/workouts/draft';
import { WORKOUT_FORMATS, type WorkoutFormat } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';

export const FormatPicker = () => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { getState, editDraft } = useDraftStore();
  const format = useDraft((state) => state.draft.format);

  // The name follows the format until the user gives it one of their own.
  const editFormat = (edit: (draft: Draft) => Draft) =>
    editDraft((draft) => {
      const edited = edit(draft);
      return draft.name === t(`format.${draft.format}`)
        ? { ...edited, name: t(`format.${edited.format}`) }
        : edited;
    });

  const changeFormat = (newFormat: WorkoutFormat) => {
    if (newFormat === format) return;
    const previous = getState().draft;
    const onUndo = () => editFormat((draft) => restoreFormat(draft, previous));
    showToast(
      hasCustomTimes(previous) ? { message: t('editor.timesReplaced'), onUndo } : undefined,
    );
    editFormat((draft) => setFormat(draft, newFormat));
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
