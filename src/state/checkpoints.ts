import { checkpointStore, resultStore, sessionStore, type Checkpoint } from './collections';

export const saveCheckpoint = (checkpoint: Checkpoint): void =>
  checkpointStore.putItems([checkpoint]);

/** Moves a record into History. Its checkpoint is removed only once the record is stored there. */
export const commitToHistory = (checkpoint: Checkpoint): void => {
  saveCheckpoint(checkpoint);
  const commit =
    checkpoint.kind === 'session'
      ? sessionStore.commitItems([checkpoint.record])
      : resultStore.commitItems([checkpoint.record]);
  void commit.then(() => checkpointStore.removeItem(checkpoint.record.id));
};

/** Puts what a killed run left behind into History, exactly once. History must be hydrated. */
export const recoverCheckpoint = (checkpoint: Checkpoint): void => {
  const { id } = checkpoint.record;
  // A record that already reached History may have been edited since, so that copy wins.
  commitToHistory(
    checkpoint.kind === 'session'
      ? { kind: 'session', record: sessionStore.getItem(id) ?? checkpoint.record }
      : { kind: 'result', record: resultStore.getItem(id) ?? checkpoint.record },
  );
};
