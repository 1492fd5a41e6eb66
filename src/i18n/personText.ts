import { t } from 'i18next';

import type { Person } from '@/core/roster/athlete';

import { formatPlainNumber, joinParts } from './format';

export const describePerson = ({ sex, birthYear, weightKg }: Person): string =>
  joinParts(
    sex && t(`sex.${sex}`),
    birthYear?.toString(),
    weightKg !== undefined && `${formatPlainNumber(weightKg)} ${t('unit.kg')}`,
  );
