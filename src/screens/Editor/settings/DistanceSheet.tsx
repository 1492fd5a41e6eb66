import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField, FormLabel } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import { parseNumberByRule } from '@/core/text/parseNumber';
import { listPacedWorkTimes } from '@/core/workouts/pacedWorkTimes';
import { ROUND_DISTANCE_RULE, type RoundTiming } from '@/core/workouts/workout';
import { describeRule } from '@/i18n/describeRule';
import { joinParts } from '@/i18n/format';
import { getTestName } from '@/i18n/testText';
import { describePace, formatSpeed } from '@/i18n/workoutText';
import { useCurrentSpeed } from '@/state/results';

interface DistanceSheetProps {
  title: string;
  distanceM: number;
  workSec: number;
  onChange: (changes: Partial<RoundTiming>) => void;
  onClose: () => void;
}

export const DistanceSheet = ({ title, onChange, onClose, ...initial }: DistanceSheetProps) => {
  const { t } = useTranslation();
  const speed = useCurrentSpeed();
  const [text, setText] = useState(String(initial.distanceM));
  const [percent, setPercent] = useState<number>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const distanceM = parseNumberByRule(text, ROUND_DISTANCE_RULE);
  const offers = speed && distanceM ? listPacedWorkTimes(distanceM, speed.masKmh) : [];
  const chosenOffer = offers.find((offer) => offer.percent === percent);
  const workSec = chosenOffer?.workSec ?? initial.workSec;

  const confirmDistance = () => {
    setIsSubmitted(true);
    if (distanceM === undefined) return;
    onChange(chosenOffer ? { distanceM, workSec } : { distanceM });
    onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} testID="confirm" onPress={confirmDistance} />}
    >
      <ScrollBody>
        <FormField
          label={t('field.distance')}
          unit={t('unit.m')}
          inputMode="numeric"
          value={text}
          error={
            isSubmitted && distanceM === undefined ? describeRule(ROUND_DISTANCE_RULE) : undefined
          }
          onChangeText={setText}
        />
        {distanceM !== undefined && (
          <Text>{joinParts(formatClock(workSec), describePace(distanceM, workSec))}</Text>
        )}
        <FormLabel>
          {speed
            ? t('editor.paceOffer', {
                speed: formatSpeed(speed.masKmh),
                test: getTestName(speed.protocol),
              })
            : t('editor.noPaceOffer')}
        </FormLabel>
        {offers.length > 0 && (
          <ChipGroup
            label={t('results.paces')}
            arrangement="fill"
            options={offers.map((offer) => ({
              value: offer.percent,
              label: joinParts(
                t('quantity.percent', { value: offer.percent }),
                formatClock(offer.workSec),
              ),
            }))}
            value={percent}
            onChange={setPercent}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
};
