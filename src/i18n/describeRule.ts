import { t } from 'i18next';

import type { NumberRule } from '@/core/text/parseNumber';

import { formatPlainNumber } from './format';

/** The error for a typed number that breaks `rule`. It names the permitted range. */
export const describeRule = ({ min, max, step, values, unit }: NumberRule): string => {
  if (values) return t('input.oneOf', { values: values.join(', ') });
  const maxText = formatPlainNumber(max);
  const range = {
    min: formatPlainNumber(min),
    max: unit ? `${maxText} ${t(`unit.${unit}`)}` : maxText,
  };
  if (step === undefined) return t('input.range', range);
  if (step === 1) return t('input.wholeRange', range);
  return t('input.steppedRange', { ...range, step: formatPlainNumber(step) });
};
