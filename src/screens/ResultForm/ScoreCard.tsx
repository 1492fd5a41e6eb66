import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FocusChain } from '@/components/forms/focusChain';
import { ScoreFields } from '@/components/forms/ScoreFields';
import { Card } from '@/components/ui/Card';
import type { ScoreError, ScoreForm, ScoreTexts } from '@/core/fieldTests/scoreForm';

interface ScoreCardProps {
  index: number;
  /** Undefined for the user's own result. */
  name: string | undefined;
  form: ScoreForm;
  texts: ScoreTexts;
  error: ScoreError | undefined;
  focusChain: FocusChain;
  onChange: (index: number, texts: ScoreTexts) => void;
}

const styles = StyleSheet.create({
  athleteCard: { paddingVertical: 6, paddingRight: 6, marginBottom: -6 },
});

/** Memoised, so that a keystroke renders one athlete's fields and not forty. */
export const ScoreCard = memo(({ index, name, onChange, ...fieldProps }: ScoreCardProps) => {
  const { t } = useTranslation();
  const athlete = name === undefined ? undefined : { name, index };
  return (
    <Card tab={athlete ? undefined : t('form.yourResult')} style={athlete && styles.athleteCard}>
      <ScoreFields athlete={athlete} onChange={(texts) => onChange(index, texts)} {...fieldProps} />
    </Card>
  );
});
ScoreCard.displayName = 'ScoreCard';
