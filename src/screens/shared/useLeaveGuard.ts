import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '@/components/modals/DialogHost';
import { useAppNavigation } from '@/navigation/routes';

interface LeavePrompt {
  title: string;
  message: string;
  onDiscard: () => void;
}

/**
 * Asks before the screen is left with unsaved changes, whether by button, gesture or Android's
 * back key. Returns a function that lifts the guard, to call once the changes are saved.
 */
export const useLeaveGuard = (hasChanges: boolean, prompt?: LeavePrompt) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
      return;
    }
    showDialog({
      title: prompt?.title ?? t('common.discardTitle'),
      message: prompt?.message ?? t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: () => {
        navigation.dispatch(action);
        prompt?.onDiscard();
      },
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
};
