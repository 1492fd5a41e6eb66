import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { getItemAt } from '@/core/arrays';
import { formatClock } from '@/core/duration';
import { countPresent } from '@/core/fieldTests/scoring';
import type { TestResult } from '@/core/fieldTests/testResult';
import type { HistoryEntry } from '@/core/history/historyEntries';
import type { SessionLog } from '@/core/history/sessionLog';
import { formatRecentDay, joinParts } from '@/i18n/format';
import { formatMainFigure, getTestName } from '@/i18n/testText';
import { useAppNavigation } from '@/navigation/routes';
import { usePalette } from '@/theme/useTheme';

const SessionRow = ({ session }: { session: SessionLog }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const { completed, rpe } = session;
  return (
    <ListRow
      icon="timer"
      iconFill={completed ? palette.phases.work.fill : undefined}
      title={session.workoutName}
      subtitle={joinParts(
        formatRecentDay(session.startedAt),
        completed ? t('count.rounds', { count: session.rounds.length }) : t('history.stoppedEarly'),
      )}
      figure={{
        value: formatClock(session.durationSec),
        unit: rpe === undefined ? undefined : t('history.rpe', { rpe }),
      }}
      testID="history-entry"
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
};

const ResultRow = ({ result }: { result: TestResult }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const isTeam = result.mode === 'team';
  const entry = getItemAt(result.entries, 0);
  const count = countPresent(result);
  const band = !isTeam && entry.band && t(`band.${entry.band}`);
  return (
    <ListRow
      icon={isTeam ? 'people' : 'speedometer'}
      iconFill={result.isInterrupted ? undefined : palette.accent}
      title={joinParts(getTestName(result.protocol), result.group)}
      subtitle={joinParts(
        formatRecentDay(result.date),
        result.isInterrupted ? t('history.interrupted') : band,
      )}
      figure={
        isTeam
          ? { value: String(count), unit: t('history.athletes', { count }) }
          : formatMainFigure(result.protocol, entry)
      }
      testID="history-entry"
      onPress={() => navigation.navigate('TestResult', { resultId: result.id })}
    />
  );
};

export const EntryRow = memo(({ entry }: { entry: HistoryEntry }) =>
  entry.kind === 'session' ? (
    <SessionRow session={entry.session} />
  ) : (
    <ResultRow result={entry.result} />
  ),
);
EntryRow.displayName = 'EntryRow';
