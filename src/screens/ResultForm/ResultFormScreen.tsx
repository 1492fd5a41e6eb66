import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFields } from '@/components/forms/DateFields';
import { FocusChain } from '@/components/forms/focusChain';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { getTestName } from '@/i18n/testText';
import type { ScreenProps } from '@/navigation/routes';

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
        <Section title={t('date.label')}>
          <Card>
            <DateFields texts={dateTexts} error={errors?.dateError} onChange={setDateTexts} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
};
