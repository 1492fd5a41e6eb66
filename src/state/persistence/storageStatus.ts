import { create } from 'zustand';

export type DocumentName =
  'profile' | 'workouts' | 'favorites' | 'sessions' | 'athletes' | 'results' | 'checkpoints';

export type ReadProblem = 'unreadable' | 'invalidRecords' | 'newerFormat';

interface StorageStatus {
  readProblems: { name: DocumentName; problem: ReadProblem }[];
  failedWrites: DocumentName[];
}

export const useStorageStatus = create<StorageStatus>(() => ({
  readProblems: [],
  failedWrites: [],
}));

export const reportReadProblem = (name: DocumentName, problem: ReadProblem): void =>
  useStorageStatus.setState(({ readProblems }) => ({
    readProblems: [...readProblems, { name, problem }],
  }));

export const dismissReadProblems = (): void => useStorageStatus.setState({ readProblems: [] });

export const reportWriteResult = (name: DocumentName, hasFailed: boolean): void => {
  const { failedWrites } = useStorageStatus.getState();
  if (failedWrites.includes(name) === hasFailed) return;
  useStorageStatus.setState({
    failedWrites: hasFailed
      ? [...failedWrites, name]
      : failedWrites.filter((other) => other !== name),
  });
};
