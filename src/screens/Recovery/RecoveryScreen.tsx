import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';

export const RecoveryScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('recovery.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollBody>
  );
};
