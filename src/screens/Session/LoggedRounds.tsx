import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Text } from '@/components/ui/Text';
import { createRange } from '@/core/arrays';
import { formatClock } from '@/core/duration';
import type { LoggedRound, SessionLog } from '@/core/history/sessionLog';
import { formatNumber, joinParts } from '@/i18n/format';
import { formatMetres, getRoundName } from '@/i18n/workoutText';

const ROUNDS_PER_PAGE = 100;

const RoundLine = ({
  round,
  index,
  distanceM,
}: {
  round: LoggedRound;
  index: number;
  distanceM?: number;
}) => {
  const { t } = useTranslation();
  const actualTime = formatClock(round.actualSec);
  const plannedTime = formatClock(round.plannedSec);
  const detail = joinParts(
    round.endedBy && t(`history.endedBy.${round.endedBy}`),
    distanceM !== undefined && formatMetres(distanceM),
    round.splitSec !== undefined &&
      t('history.split', { seconds: formatNumber(round.splitSec, 1) }),
    actualTime !== plannedTime && t('history.planned', { time: plannedTime }),
  );
  return (
    <NumberedRow index={index} title={getRoundName(round.exercise, index)} detail={detail}>
      <Text variant="figure" tone={round.endedBy ? 'muted' : 'text'}>
        {actualTime}
      </Text>
    </NumberedRow>
  );
};

/** The rounds as they were run, in one card per set. */
export const LoggedRounds = memo(({ session: { plan, rounds } }: { session: SessionLog }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ROUNDS_PER_PAGE);
  if (rounds.length === 0) return null;
  const setSize = plan.rounds.length;
  const shownSetCount = Math.ceil(Math.min(shownCount, rounds.length) / setSize);

  return (
    <Section title={t('history.roundsAsRun')}>
      {createRange(shownSetCount).map((setIndex) => (
        <Card
          key={setIndex}
          tab={plan.sets > 1 ? t('workout.setNumber', { number: setIndex + 1 }) : undefined}
        >
          <View>
            {rounds.slice(setIndex * setSize, (setIndex + 1) * setSize).map((round, index) => (
              <RoundLine
                key={index}
                round={round}
                index={index}
                distanceM={plan.rounds[index]?.distanceM}
              />
            ))}
          </View>
        </Card>
      ))}
      {shownSetCount * setSize < rounds.length && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + ROUNDS_PER_PAGE)}
        />
      )}
    </Section>
  );
});
LoggedRounds.displayName = 'LoggedRounds';
