import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';

export const DeleteButton = ({ onPress }: { onPress: () => void }) => {
  const { t } = useTranslation();
  return (
    <RoundButton icon="trash-outline" tone="muted" label={t('common.delete')} onPress={onPress} />
  );
};
