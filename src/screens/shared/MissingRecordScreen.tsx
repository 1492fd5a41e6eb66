import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';

/** Stands in for a detail screen whose record has been deleted. */
export const MissingRecordScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={null}>
      <EmptyState title={t('history.deleted')} />
    </Screen>
  );
};
