import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FocusChain } from '@/components/forms/focusChain';
import { ScoreFields } from '@/components/forms/ScoreFields';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { getItemAt } from '@/core/arrays';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { ScoreForm, ScoreTexts } from '@/core/fieldTests/scoreForm';
import { correctEntry } from '@/core/fieldTests/scoring';
import type { Score, TestResult } from '@/core/fieldTests/testResult';
import { formatPlainNumber } from '@/i18n/format';
import { updateResult } from '@/state/results';
import { layout } from '@/theme/layoutStyles';

export interface EntryProps {
  result: TestResult;
  entryIndex: number;
  onDone: () => void;
}

const getInitialTexts = (form: ScoreForm, score: Score): ScoreTexts => {
  const values = score.rawValue === 0 ? [] : Object.entries(form.getFieldValues(score));
  return Object.fromEntries(values.map(([fieldId, value]) => [fieldId, formatPlainNumber(value)]));
};

/** The content of a sheet that corrects one entry's score. */
export const CorrectionForm = ({ result, entryIndex, onDone }: EntryProps) => {
  const { t } = useTranslation();
  const { form } = FIELD_TESTS[result.protocol];
  const [focusChain] = useState(() => new FocusChain());
  const [texts, setTexts] = useState(() =>
    getInitialTexts(form, getItemAt(result.entries, entryIndex)),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { score, error } = form.parseScore(texts);

  const applyCorrection = () => {
    setIsSubmitted(true);
    if (!score) return;
    updateResult(correctEntry(result, entryIndex, { ...score, status: 'recorded' }));
    onDone();
  };

  return (
    <>
      <ScrollBody>
        <ScoreFields
          form={form}
          texts={texts}
          error={isSubmitted ? error : undefined}
          focusChain={focusChain}
          onChange={setTexts}
        />
      </ScrollBody>
      <View style={layout.gutter}>
        <Button label={t('common.done')} testID="confirm" onPress={applyCorrection} />
      </View>
    </>
  );
};
