import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupItems } from '@/core/arrays';
import { listHistoryEntries, type HistoryEntry } from '@/core/history/historyEntries';
import { createSearch } from '@/core/text/createSearch';
import { listExerciseNames } from '@/core/workouts/workout';
import { resultStore, sessionStore } from '@/state/collections';

export type HistoryRow = HistoryEntry | { kind: 'month'; id: string; timeMs: number };

/** Lists the matching entries, newest first, with a row before each month. */
export const useHistoryRows = (kind: HistoryEntry['kind'] | undefined, query: string) => {
  const { t } = useTranslation();
  const sessions = sessionStore.useItems();
  const results = resultStore.useItems();
  const entries = useMemo(() => listHistoryEntries(sessions, results), [sessions, results]);

  // The index is built at the first keystroke, not when the screen opens.
  const isSearching = query.trim() !== '';
  const searchEntries = useMemo(() => {
    if (!isSearching) return undefined;
    return createSearch(entries, (entry) => {
      if (entry.kind === 'session') {
        const { workoutName, note, plan } = entry.session;
        return [workoutName, note, ...listExerciseNames(plan)];
      }
      const { protocol, group, note } = entry.result;
      return [
        t(`protocols.${protocol}.name`),
        group,
        note,
        ...entry.result.entries.map(({ name = '' }) => name),
      ];
    });
  }, [entries, isSearching, t]);

  const rows = useMemo(() => {
    const matches = searchEntries && new Set(searchEntries(query));
    const shownEntries = entries.filter(
      (entry) => (kind ?? entry.kind) === entry.kind && (matches?.has(entry) ?? true),
    );
    return [...groupItems(shownEntries, (entry) => startOfMonth(entry.timeMs).getTime())].flatMap(
      ([timeMs, monthEntries]): HistoryRow[] => [
        { kind: 'month', id: `month-${timeMs}`, timeMs },
        ...monthEntries,
      ],
    );
  }, [entries, searchEntries, kind, query]);

  return { rows, hasEntries: entries.length > 0 };
};
