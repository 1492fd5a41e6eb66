import {
  findAnnouncementAt,
  listAnnouncements,
  type Announcement,
} from '@/core/timeline/announcements';
import type { Timeline } from '@/core/timeline/timeline';
import type { WorkoutPlan } from '@/core/workouts/workout';
import { speakText, stopSpeech } from '@/device/speech';

import { getLanguage, profileStore } from '../profile';

/** Speaks each coming exercise once, when a report of the player falls inside its window. */
export const createAnnouncer = (plan: WorkoutPlan, timeline: Timeline) => {
  const announcements = listAnnouncements(plan, timeline);
  let lastSpoken: Announcement | undefined;

  return {
    announceAt: (positionSec: number) => {
      const { isSpeechEnabled, volume } = profileStore.getState();
      if (!isSpeechEnabled) return;
      const announcement = findAnnouncementAt(announcements, positionSec);
      if (!announcement || announcement === lastSpoken) return;
      lastSpoken = announcement;
      speakText(announcement.text, getLanguage(), volume);
    },
    /** Cuts off a name that a seek or a stop has made stale, and lets a replay say it again. */
    cancelSpeech: () => {
      if (lastSpoken) stopSpeech();
      lastSpoken = undefined;
    },
  };
};
