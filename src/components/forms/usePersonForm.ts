import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBirthYearRule, WEIGHT_RULE, type Person, type Sex } from '@/core/roster/athlete';
import { parseNumberByRule, type NumberRule } from '@/core/text/parseNumber';
import { describeRule } from '@/i18n/describeRule';
import { formatPlainNumber } from '@/i18n/format';

interface NumberFieldOptions {
  value: number | undefined;
  rule: NumberRule;
  isRequired: boolean;
  isSubmitted: boolean;
  onChange: (value: number | undefined) => void;
}

/** Reports each valid value as it is typed. Invalid text stays in the field, with an error. */
const useNumberField = ({ value, rule, isRequired, isSubmitted, onChange }: NumberFieldOptions) => {
  const [typed, setTyped] = useState<{ text: string; value: number | undefined }>();
  /** The value before the current edit. Invalid text falls back to it, not to a valid prefix. */
  const [beforeEdit, setBeforeEdit] = useState<{ value: number | undefined }>();
  const storedText = value === undefined ? '' : formatPlainNumber(value);
  // A value changed elsewhere, by another screen or a restore, replaces the typed text.
  const text = typed && typed.value === value ? typed.text : storedText;
  const isBlank = text.trim() === '';
  const isValid = isBlank ? !isRequired : parseNumberByRule(text, rule) !== undefined;
  const isComplete = !beforeEdit || text.length >= String(rule.max).length;

  const handleChangeText = (newText: string) => {
    const fallback = beforeEdit ?? { value };
    const newValue =
      newText.trim() === '' ? undefined : (parseNumberByRule(newText, rule) ?? fallback.value);
    setTyped({ text: newText, value: newValue });
    setBeforeEdit(fallback);
    if (newValue !== value) onChange(newValue);
  };

  return {
    isValid,
    props: {
      value: text,
      error: !isValid && (isSubmitted || (isComplete && !isBlank)) ? describeRule(rule) : undefined,
      onChangeText: handleChangeText,
      onBlur: () => setBeforeEdit(undefined),
    },
  };
};

export const usePersonForm = (
  person: Person,
  onChange: (changes: Person) => void,
  requiredFields: (keyof Person)[] = [],
) => {
  const { t } = useTranslation();
  const [submitCount, setSubmitCount] = useState(0);
  const isSubmitted = submitCount > 0;
  const getFieldOptions = (
    field: 'birthYear' | 'weightKg',
    rule: NumberRule,
  ): NumberFieldOptions => ({
    value: person[field],
    rule,
    isRequired: requiredFields.includes(field),
    isSubmitted,
    onChange: (value) => onChange({ [field]: value }),
  });
  const birthYear = useNumberField(
    getFieldOptions('birthYear', getBirthYearRule(new Date().getFullYear())),
  );
  const weight = useNumberField(getFieldOptions('weightKg', WEIGHT_RULE));
  const isSexMissing = requiredFields.includes('sex') && person.sex === undefined;

  return {
    sex: person.sex,
    setSex: (sex: Sex) => onChange({ sex }),
    sexError: isSubmitted && isSexMissing ? t('person.sexRequired') : undefined,
    birthYearProps: birthYear.props,
    weightProps: weight.props,
    submitCount,
    /** Shows every error, and returns whether there is none. */
    validateForm: () => {
      setSubmitCount(submitCount + 1);
      return !isSexMissing && birthYear.isValid && weight.isValid;
    },
  };
};

export type PersonForm = ReturnType<typeof usePersonForm>;
