import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEXES } from '@/core/roster/athlete';
import { layout } from '@/theme/layoutStyles';

import { ChipGroup } from '../ui/ChipGroup';
import { ErrorText } from '../ui/ErrorText';
import { FormField, FormLabel } from '../ui/FormField';
import type { PersonForm } from './usePersonForm';

export const PersonFields = ({
  form,
  hasWeight = true,
}: {
  form: PersonForm;
  hasWeight?: boolean;
}) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.tightStack}>
        <FormLabel>{t('person.sex')}</FormLabel>
        <ChipGroup
          label={t('person.sex')}
          arrangement="fill"
          options={SEXES.map((sex) => ({
            value: sex,
            label: t(`sex.${sex}`),
            testID: `sex-${sex}`,
          }))}
          value={form.sex}
          onChange={form.setSex}
        />
        <ErrorText message={form.sexError} />
      </View>
      <View style={layout.columns}>
        <FormField
          label={t('person.birthYear')}
          inputMode="numeric"
          testID="birth-year"
          containerStyle={layout.fill}
          {...form.birthYearProps}
        />
        {hasWeight && (
          <FormField
            label={t('person.weight')}
            unit={t('unit.kg')}
            inputMode="decimal"
            testID="weight"
            containerStyle={layout.fill}
            {...form.weightProps}
          />
        )}
      </View>
    </>
  );
};
