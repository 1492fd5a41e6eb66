import { t } from 'i18next';

import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { FigureId } from '@/core/fieldTests/fieldTest';
import type { ProtocolId, TestEntry } from '@/core/fieldTests/testResult';
import { formatFigureValue, formatLevel, getDisplayUnit, listShownFigures } from '@/i18n/testText';

/** These are headed by their short name. The unit is clearer for the others. */
const NAMED_FIGURES: FigureId[] = ['vo2max', 'vift', 'meanTime', 'bestTime', 'ftp'];

/** Lists up to three columns. A beep test's level stands in for its distance, which follows from it. */
export const listRankingCells = (protocol: ProtocolId, entry: TestEntry) => {
  const { beeps } = FIELD_TESTS[protocol];
  const figureCells = listShownFigures(protocol, entry)
    .filter((figure) => !beeps || figure.id !== 'distance')
    .map((figure) => ({
      header: NAMED_FIGURES.includes(figure.id)
        ? t(`figure.${figure.id}`)
        : getDisplayUnit(figure.id),
      text: formatFigureValue(figure),
    }));
  const levelCells = beeps
    ? [{ header: t(`field.${beeps.levelName}`), text: formatLevel(beeps, entry) }]
    : [];
  return [...levelCells, ...figureCells].slice(-3);
};
