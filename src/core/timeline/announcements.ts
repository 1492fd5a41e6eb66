import { getItemAt } from '../arrays';
import type { WorkoutPlan } from '../workouts/workout';
import { COUNTDOWN_SEC, getPhaseSec, type Phase, type Timeline } from './timeline';

/** Lets the phase's start signal end before speech begins. */
const START_DELAY_SEC = 0.7;
/** Longer than the interval of the player's status events, so that one always falls inside. */
const WINDOW_SEC = 1.5;
/** Time for a name to be spoken before the closing countdown. */
const SPEECH_LEAD_SEC = 3;
const MIN_SPOKEN_REST_SEC = 3;

/** A name to speak if playback is inside the window. Once the window has passed it is dropped. */
export interface Announcement {
  startSec: number;
  endSec: number;
  text: string;
}

const getWindowStartSec = (phase: Phase) => {
  const earliestSec = phase.startSec + START_DELAY_SEC;
  if (phase.kind === 'rest' || phase.kind === 'ready') return earliestSec;
  return Math.max(earliestSec, phase.endSec - COUNTDOWN_SEC - SPEECH_LEAD_SEC);
};

/** Plans one announcement per named round: early in the rest, or before the closing countdown. */
export const listAnnouncements = (plan: WorkoutPlan, { phases }: Timeline): Announcement[] =>
  phases.flatMap((phase, phaseIndex) => {
    const text = getItemAt(plan.rounds, phase.roundIndex).exercise;
    if (phase.kind !== 'work' || text === '') return [];
    const previous = getItemAt(phases, phaseIndex - 1);
    const isRestTooShort = previous.kind === 'rest' && getPhaseSec(previous) < MIN_SPOKEN_REST_SEC;
    const startSec = getWindowStartSec(
      isRestTooShort ? getItemAt(phases, phaseIndex - 2) : previous,
    );
    return [{ startSec, endSec: Math.min(startSec + WINDOW_SEC, phase.startSec), text }];
  });

export const findAnnouncementAt = (announcements: readonly Announcement[], positionSec: number) =>
  announcements.find(({ startSec, endSec }) => positionSec >= startSec && positionSec < endSec);
