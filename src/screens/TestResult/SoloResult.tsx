import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/modals/Sheet';
import { PacesTable } from '@/components/results/PacesTable';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { getItemAt } from '@/core/arrays';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { TestResult } from '@/core/fieldTests/testResult';
import { describeLevel } from '@/i18n/testText';
import { useContentWidth } from '@/theme/useWindowSize';

import { BandScale } from './BandScale';
import { ChangeSinceLast } from './ChangeSinceLast';
import { CorrectionForm } from './CorrectionForm';
import { EntryFigures } from './EntryFigures';

export const SoloResult = ({ result }: { result: TestResult }) => {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const contentWidth = useContentWidth();
  const { protocol } = result;
  const { beeps } = FIELD_TESTS[protocol];
  const entry = getItemAt(result.entries, 0);

  return (
    <>
      <Card tab={beeps ? describeLevel(beeps, entry) : t(`protocols.${protocol}.measures`)}>
        <EntryFigures
          protocol={protocol}
          entry={entry}
          mainFontSize={contentWidth < 360 ? 56 : 72}
        />
        {!result.isInterrupted && <ChangeSinceLast result={result} />}
      </Card>
      <Card>
        <BandScale protocol={protocol} entry={entry} />
      </Card>
      {entry.masKmh !== undefined && (
        <Card>
          <PacesTable masKmh={entry.masKmh} />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('results.correct')}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <Sheet title={t('results.correct')} onClose={() => setIsCorrecting(false)}>
          <CorrectionForm result={result} entryIndex={0} onDone={() => setIsCorrecting(false)} />
        </Sheet>
      )}
    </>
  );
};
