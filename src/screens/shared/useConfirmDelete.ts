import { useTranslation } from 'react-i18next';

import type { Confirmation } from '@/components/modals/ConfirmPrompt';
import { useShowDialog } from '@/components/modals/DialogHost';

export const useConfirmDelete = () => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  return (
    name: string,
    confirmation: Pick<Confirmation, 'message' | 'onConfirm' | 'alternative'>,
  ) =>
    showDialog({
      title: t('common.deleteTitle', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      ...confirmation,
    });
};
