import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { CUES_PER_WINDOW } from '@/core/timeline/randomCues';
import { CUE_INTENSITIES } from '@/core/workouts/workout';
import { useDraft, useDraftStore } from '@/state/draft';

const CUE_OPTIONS = ['off', ...CUE_INTENSITIES] as const;

export const CueSettings = () => {
  const { t } = useTranslation();
  const { updateDraft } = useDraftStore();
  const setting = useDraft(({ draft }) => (draft.randomCues ? draft.cueIntensity : 'off'));
  return (
    <Section title={t('cues.title')}>
      <ChipGroup<(typeof CUE_OPTIONS)[number]>
        label={t('cues.title')}
        arrangement="fill"
        options={CUE_OPTIONS.map((value) => ({ value, label: t(`cues.intensity.${value}`) }))}
        value={setting}
        onChange={(value) =>
          updateDraft(
            value === 'off' ? { randomCues: false } : { randomCues: true, cueIntensity: value },
          )
        }
      />
      <Text variant="small" tone="muted">
        {setting === 'off' ? t('cues.hint') : t('cues.rate', CUES_PER_WINDOW[setting])}
      </Text>
    </Section>
  );
};
