import { loadLogbook } from './appLifecycle';
import { recoverCheckpoint } from './checkpoints';
import { checkpointStore } from './collections';
import { abortTestRun } from './run/testRun';
import { stopWorkoutRun } from './run/workoutRun';

/** After a render error no screen holds a run or an unsaved result, so they go to History. */
export const rescueUnsavedWork = async (): Promise<void> => {
  stopWorkoutRun();
  abortTestRun();
  await loadLogbook();
  checkpointStore.getItems().forEach(recoverCheckpoint);
};
