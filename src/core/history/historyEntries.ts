import type { TestResult } from '../fieldTests/testResult';
import type { SessionLog } from './sessionLog';

export type HistoryEntry = { id: string; timeMs: number } & (
  { kind: 'session'; session: SessionLog } | { kind: 'test'; result: TestResult }
);

/** Merges sessions and tests into one list, newest first. */
export const listHistoryEntries = (
  sessions: readonly SessionLog[],
  results: readonly TestResult[],
): HistoryEntry[] =>
  [
    ...sessions.map((session): HistoryEntry => ({
      kind: 'session',
      id: session.id,
      timeMs: Date.parse(session.startedAt),
      session,
    })),
    ...results.map((result): HistoryEntry => ({
      kind: 'test',
      id: result.id,
      timeMs: Date.parse(result.date),
      result,
    })),
  ].sort((left, right) => right.timeMs - left.timeMs);
