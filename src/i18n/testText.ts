import { t } from 'i18next';

import { formatClock } from '@/core/duration';
import type { BandRating } from '@/core/fieldTests/bands';
import { findRepetition, type BeepProtocol } from '@/core/fieldTests/beeps/beepProtocol';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { FIGURE_FORMATS, type Figure, type FigureId } from '@/core/fieldTests/fieldTest';
import { rateEntry } from '@/core/fieldTests/scoring';
import type { ProtocolId, Score, TestEntry } from '@/core/fieldTests/testResult';

import { formatNumber, joinParts } from './format';
import { formatMetres } from './workoutText';

export const NO_VALUE = '–';

export const getTestName = (protocol: ProtocolId): string => t(`protocols.${protocol}.name`);

export const getFigureUnit = (figureId: FigureId): string =>
  t(`unit.${FIGURE_FORMATS[figureId].unit}`);

export const getFigureLabel = (protocol: ProtocolId, figureId: FigureId): string =>
  figureId === 'mas' && FIELD_TESTS[protocol].isMasEstimated
    ? t('results.masEstimated')
    : t(`figure.${figureId}`);

export const formatFigureValue = ({ id, value }: Figure): string => {
  if (value === undefined) return NO_VALUE;
  const text = formatNumber(value, FIGURE_FORMATS[id].digits);
  if (id !== 'runTime') return text;
  const tenths = Number.isInteger(value) ? '' : text.slice(-2);
  return formatClock(Math.floor(value)) + tenths;
};

/** A running time is shown as m:ss, although it is stored and compared in seconds. */
export const getDisplayUnit = (figureId: FigureId): string =>
  figureId === 'runTime' ? t('unit.min') : getFigureUnit(figureId);

export const formatFigure = (figure: Figure): string =>
  `${formatFigureValue(figure)} ${getDisplayUnit(figure.id)}`;

export const listKnownFigures = (protocol: ProtocolId, entry: TestEntry): Figure[] =>
  FIELD_TESTS[protocol].listFigures(entry).filter((figure) => figure.value !== undefined);

/** Leaves out a beep test's distance unless it is the main figure: the level's description has it. */
export const listShownFigures = (protocol: ProtocolId, entry: TestEntry): Figure[] => {
  const { beeps, listFigures } = FIELD_TESTS[protocol];
  return listFigures(entry).filter(
    (figure, index) => !beeps || index === 0 || figure.id !== 'distance',
  );
};

/** Formats the first figure that could be computed, for a list row. */
export const formatMainFigure = (protocol: ProtocolId, entry: TestEntry) => {
  const [figure] = listKnownFigures(protocol, entry);
  return figure && { value: formatFigureValue(figure), unit: getDisplayUnit(figure.id) };
};

/** Writes a beep test's score as two integers, never as a decimal: "6 · 4". */
export const formatLevel = (beeps: BeepProtocol, { level, shuttles }: Score): string =>
  beeps.repetitionName ? `${level}\u00a0·\u00a0${shuttles}` : String(level);

/** Describes a beep test's score: "Stage 10 completed · 1,800 m". */
export const describeLevel = (beeps: BeepProtocol, score: Score): string => {
  if (score.level === 0) return t('results.nothingCompleted');
  const isCompleted = findRepetition(beeps, score)?.countInLevel === score.shuttles;
  const distance = formatMetres(score.rawValue);
  return isCompleted
    ? joinParts(t(`results.completed.${beeps.levelName}`, { level: score.level }), distance)
    : `${t(`field.${beeps.levelName}`)} ${formatLevel(beeps, score)} (${distance})`;
};

/** Names whom a band compares with: "Men, 30–39", "Adult women". */
export const describePopulation = ({ sex, minAge, maxAge, isAdult }: BandRating['population']) => {
  if (sex === undefined) return t('population.everyone');
  if (minAge === undefined) return t(`population.${isAdult ? 'adult' : 'all'}.${sex}`);
  const people = t(`population.${minAge < 17 || maxAge === 17 ? 'youth' : 'all'}.${sex}`);
  if (maxAge === undefined) return t('population.withAges', { people, ages: `${minAge}+` });
  const ages = minAge === maxAge ? String(minAge) : `${minAge}–${maxAge}`;
  return t('population.withAges', { people, ages });
};

/** Names an entry's band, or says why it has none. Undefined for a test without bands. */
export const describeBand = (protocol: ProtocolId, entry: TestEntry): string | undefined => {
  const rating = rateEntry(protocol, entry);
  if (!rating) return undefined;
  if (rating.status === 'rated') return t(`band.${rating.band}`);
  const isWeightMissing = FIELD_TESTS[protocol].weightUse && entry.weightKg === undefined;
  return rating.status === 'noValue' && isWeightMissing
    ? t('rating.needsWeight')
    : t(`rating.${rating.status}`);
};
