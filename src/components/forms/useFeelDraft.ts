import { useState } from 'react';

import { isNoteTooLong, type Feel } from '@/core/history/feel';

/** Holds the edits to a stored record's feel until they are saved. */
export const useFeelDraft = ({ rpe, note }: Feel) => {
  const [editedFeel, setFeel] = useState<Feel>();
  const feel = editedFeel ?? { rpe, note };
  return {
    feel,
    setFeel,
    hasChanges: feel.rpe !== rpe || feel.note !== note,
    isValid: !isNoteTooLong(feel),
  };
};
