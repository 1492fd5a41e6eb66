import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getItemAt } from '@/core/arrays';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { countPresent } from '@/core/fieldTests/scoring';
import type { ProtocolId, TestEntry, TestResult } from '@/core/fieldTests/testResult';
import { joinParts } from '@/i18n/format';
import { describeBand, NO_VALUE } from '@/i18n/testText';
import { layout } from '@/theme/layoutStyles';

import { AthleteSheet } from './AthleteSheet';
import { listRankingCells } from './rankingCells';
import { useResultStyles } from './TestResultScreen.styles';

const RankingRow = ({
  protocol,
  entry,
  onPress,
}: {
  protocol: ProtocolId;
  entry: TestEntry;
  onPress: () => void;
}) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const isAbsent = entry.status === 'absent';
  const name = entry.name ?? t('results.removedName');
  const status = isAbsent ? t('entryStatus.absent') : describeBand(protocol, entry);
  const cells = isAbsent ? [] : listRankingCells(protocol, entry);
  return (
    <Touchable
      aria-label={joinParts(
        entry.rank?.toString(),
        name,
        status,
        ...cells.map(({ header, text }) => `${header} ${text}`),
      )}
      testID="ranking-row"
      style={[layout.row, styles.rankingRow]}
      onPress={onPress}
    >
      <View style={[styles.rank, entry.rank === 1 && styles.firstRank]}>
        <Text
          variant="figure"
          tone={entry.rank === 1 ? 'ink' : 'muted'}
          allowFontScaling={false}
          style={styles.rankingFigure}
        >
          {entry.rank ?? NO_VALUE}
        </Text>
      </View>
      <View style={layout.fill}>
        <Text variant="strong" tone={isAbsent ? 'muted' : 'text'} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        {status !== undefined && (
          <Text variant="tiny" tone="muted">
            {status}
          </Text>
        )}
      </View>
      {cells.map(({ header, text }) => (
        <Text key={header} variant="figure" style={[styles.rankingFigure, styles.rankingCell]}>
          {text}
        </Text>
      ))}
    </Touchable>
  );
};

export const Ranking = memo(({ result }: { result: TestResult }) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const [openIndex, setOpenIndex] = useState<number>();
  const { protocol, entries } = result;
  return (
    <Card tab={joinParts(result.group, t('count.athletes', { count: countPresent(result) }))}>
      <Text variant="small" tone="muted">
        {[
          t('results.rankingHint'),
          FIELD_TESTS[protocol].isMasEstimated && t('results.estimateNote'),
        ].join(' ')}
      </Text>
      <View>
        <View aria-hidden style={[layout.row, styles.rankingHeader]}>
          <View style={layout.fill} />
          {listRankingCells(protocol, getItemAt(entries, 0)).map(({ header }) => (
            <Text
              key={header}
              variant="tiny"
              tone="muted"
              allowFontScaling={false}
              style={styles.rankingCell}
            >
              {header}
            </Text>
          ))}
        </View>
        {entries.map((entry, index) => (
          <RankingRow
            key={entry.athleteId ?? index}
            protocol={protocol}
            entry={entry}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </View>
      {openIndex !== undefined && (
        <AthleteSheet
          result={result}
          entryIndex={openIndex}
          onDone={() => setOpenIndex(undefined)}
        />
      )}
    </Card>
  );
});
Ranking.displayName = 'Ranking';
