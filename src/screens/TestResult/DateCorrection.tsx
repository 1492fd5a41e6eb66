import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateFields } from '@/components/forms/DateFields';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { getDateTexts, parseTestDate } from '@/core/fieldTests/parseTestDate';
import { changeResultDate } from '@/core/fieldTests/scoring';
import type { TestResult } from '@/core/fieldTests/testResult';
import { updateResult } from '@/state/results';
import { layout } from '@/theme/layoutStyles';

/** The content of the sheet that corrects a result's date. */
export const DateCorrection = ({ result, onDone }: { result: TestResult; onDone: () => void }) => {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => getDateTexts(new Date(result.date)));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const date = parseTestDate(texts, new Date());

  const applyDate = () => {
    setIsSubmitted(true);
    if (typeof date === 'string') return;
    updateResult(changeResultDate(result, date));
    onDone();
  };

  return (
    <>
      <ScrollBody>
        <DateFields
          texts={texts}
          error={isSubmitted && typeof date === 'string' ? date : undefined}
          onChange={setTexts}
        />
      </ScrollBody>
      <View style={layout.gutter}>
        <Button label={t('common.done')} testID="confirm" onPress={applyDate} />
      </View>
    </>
  );
};
