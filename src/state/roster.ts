import {
  fillMissingDetails,
  listAthleteResults,
  removeAthleteName,
} from '@/core/fieldTests/athleteResults';
import type { Athlete } from '@/core/roster/athlete';

import { saveCheckpoint } from './checkpoints';
import { athleteStore, checkpointStore, resultStore } from './collections';

export const saveAthletes = (athletes: Athlete[]): void => {
  athleteStore.putItems(athletes);
  resultStore.putItems(fillMissingDetails(resultStore.getItems(), athletes));
  const unsavedResults = checkpointStore
    .getItems()
    .flatMap(({ kind, record }) => (kind === 'result' ? [record] : []));
  fillMissingDetails(unsavedResults, athletes).forEach((record) =>
    saveCheckpoint({ kind: 'result', record }),
  );
};

export const countAthleteResults = (athleteId: string): number =>
  listAthleteResults(resultStore.getItems(), athleteId).length;

/** Removes an athlete's name from past results. Scores and ranks stay. */
export const anonymizeResults = (athleteId: string): void =>
  resultStore.putItems(
    listAthleteResults(resultStore.getItems(), athleteId).map((result) =>
      removeAthleteName(result, athleteId),
    ),
  );
