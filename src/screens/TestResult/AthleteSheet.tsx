import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Sheet } from '@/components/modals/Sheet';
import { PacesTable } from '@/components/results/PacesTable';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getItemAt } from '@/core/arrays';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { correctEntry } from '@/core/fieldTests/scoring';
import { describeLevel } from '@/i18n/testText';
import { updateResult } from '@/state/results';

import { BandScale } from './BandScale';
import { CorrectionForm, type EntryProps } from './CorrectionForm';
import { EntryFigures } from './EntryFigures';

/** One athlete's figures and paces, and the corrections. An absent athlete opens on the score form. */
export const AthleteSheet = (props: EntryProps) => {
  const { t } = useTranslation();
  const { result, entryIndex, onDone } = props;
  const entry = getItemAt(result.entries, entryIndex);
  const { beeps } = FIELD_TESTS[result.protocol];
  const [isCorrecting, setIsCorrecting] = useState(entry.status === 'absent');

  const markAbsent = () => {
    updateResult(correctEntry(result, entryIndex, { status: 'absent' }));
    onDone();
  };

  return (
    <Sheet
      title={entry.name ?? t('results.removedName')}
      onClose={onDone}
      footer={
        !isCorrecting && (
          <ButtonRow>
            <Button variant="secondary" label={t('results.markAbsent')} onPress={markAbsent} />
            <Button label={t('results.correct')} onPress={() => setIsCorrecting(true)} />
          </ButtonRow>
        )
      }
    >
      {isCorrecting ? (
        <CorrectionForm {...props} />
      ) : (
        <ScrollBody>
          {beeps && <Text tone="muted">{describeLevel(beeps, entry)}</Text>}
          <EntryFigures protocol={result.protocol} entry={entry} mainFontSize={40} />
          <BandScale protocol={result.protocol} entry={entry} />
          {entry.masKmh !== undefined && <PacesTable masKmh={entry.masKmh} />}
        </ScrollBody>
      )}
    </Sheet>
  );
};
