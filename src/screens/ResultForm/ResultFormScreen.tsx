import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusChain } from '@/components/forms/focusChain';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { getTestName } from '@/i18n/testText';
import type { ScreenProps } from '@/navigation/routes';

import { DateFields } from './DateFields';
import { ScoreCard } from './ScoreCard';
import { useResultForm } from './useResultForm';

export const ResultFormScreen = ({ route: { params } }: ScreenProps<'ResultForm'>) => {
  const { t } = useTranslation();
  const { protocol, mode, people } = params.setup;
  const { form } = FIELD_TESTS[protocol];
  const [focusChain] = useState(() => new FocusChain());
  const { rows, updateRow, dateTexts, setDateTexts, errors, submitCount, submitForm } =
    useResultForm(params);

  return (
    <Screen
      title={getTestName(protocol)}
      footer={
        <>
          <ErrorText message={errors?.isEveryoneAbsent ? t('form.everyoneAbsent') : undefined} />
          <Button label={t('form.calculate')} testID="calculate" onPress={submitForm} />
        </>
      }
    >
      <ScrollBody submitAttempt={submitCount}>
        {mode === 'team' && (
          <Notice
            message={[t('form.teamHint'), form.hint && t(`formHint.${form.hint}`)].join(' ')}
          />
        )}
        {rows.map((texts, index) => (
          <ScoreCard
            key={index}
            index={index}
            name={people[index]?.name}
            form={form}
            texts={texts}
            error={errors?.scoreErrors[index]}
            focusChain={focusChain}
            onChange={updateRow}
          />
        ))}
        <DateFields texts={dateTexts} error={errors?.dateError} onChange={setDateTexts} />
      </ScrollBody>
    </Screen>
  );
};
