import type { TFunction } from 'i18next';

import { createSessionPlan, type LibrarySession } from '@/core/library/librarySessions';

export const translateSessionPlan = (session: LibrarySession, t: TFunction) =>
  createSessionPlan(session, t(`sessions.${session.titleKey}.title`), (exerciseKey) =>
    t(`exercises.${exerciseKey}`),
  );
