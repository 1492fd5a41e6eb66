import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TEST_YEAR, type DateError, type DateTexts } from '@/core/fieldTests/parseTestDate';
import { getDatePartOrder } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

import { ErrorText } from '../ui/ErrorText';
import { FormField } from '../ui/FormField';

interface DateFieldsProps {
  texts: DateTexts;
  error: DateError | undefined;
  onChange: (texts: DateTexts) => void;
}

/** Three labelled numbers: a number pad is enough, and day and month cannot be confused. */
export const DateFields = ({ texts, error, onChange }: DateFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
};
