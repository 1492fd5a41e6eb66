import { useFeelDraft } from '@/components/forms/useFeelDraft';
import type { SessionLog } from '@/core/history/sessionLog';
import { useAppNavigation } from '@/navigation/routes';
import { sessionStore } from '@/state/collections';

import { useLeaveGuard } from './useLeaveGuard';

/** Edits a stored session's feel. Saving returns to History, and leaving unsaved asks. */
export const useSessionFeel = (session: SessionLog) => {
  const navigation = useAppNavigation();
  const feelDraft = useFeelDraft(session);
  const allowLeaving = useLeaveGuard(feelDraft.hasChanges);

  const returnToHistory = () => {
    allowLeaving();
    navigation.popToTop();
  };
  const storeFeel = () => sessionStore.putItems([{ ...session, ...feelDraft.feel }]);
  const saveFeel = () => {
    storeFeel();
    returnToHistory();
  };
  return { ...feelDraft, storeFeel, saveFeel, returnToHistory };
};
