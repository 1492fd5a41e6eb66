import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormField } from '@/components/ui/FormField';
import { MIN_TEST_YEAR, type DateError, type DateTexts } from '@/core/fieldTests/parseTestDate';
import { getDatePartOrder } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

interface DateFieldsProps {
  texts: DateTexts;
  error: DateError | undefined;
  onChange: (texts: DateTexts) => void;
}

/** Three labelled numbers: a number pad is enough, and day and month cannot be confused. */
export const DateFields = ({ texts, error, onChange }: DateFieldsProps) => {
  const { t } = useTranslation();
  return (
    <Section title={t('date.label')}>
      <Card>
        <View style={layout.columns}>
          {getDatePartOrder().map((part) => (
            <FormField
              key={part}
              label={t(`date.parts.${part}`)}
              inputMode="numeric"
              value={texts[part]}
              isInvalid={error !== undefined}
              containerStyle={layout.fill}
              onChangeText={(text) => onChange({ ...texts, [part]: text })}
            />
          ))}
        </View>
        <ErrorText message={error && t(`date.errors.${error}`, { minYear: MIN_TEST_YEAR })} />
      </Card>
    </Section>
  );
};
