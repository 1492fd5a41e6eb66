import { FIELD_TESTS } from './definitions';
import { parseTestDate, type DateTexts } from './parseTestDate';
import { isFieldBlank, type ScoreError, type ScoreTexts } from './scoreForm';
import { ABSENT_OUTCOME, type Outcome, type TestSetup } from './scoring';

/** Reads a typed result: one row of texts per person, and a date. In a team, a blank row is absent. */
export const parseTypedResult = (
  setup: TestSetup,
  rows: ScoreTexts[],
  dateTexts: DateTexts,
  now: Date,
) => {
  const { form } = FIELD_TESTS[setup.protocol];
  const parsedRows = rows.map((texts): { outcome: Outcome; error?: ScoreError } => {
    const isBlank = form.fields.every((field) => isFieldBlank(texts, field));
    if (isBlank && setup.mode === 'team') return { outcome: ABSENT_OUTCOME };
    const { score, error } = form.parseScore(texts);
    return { outcome: score ? { score, status: 'recorded' } : ABSENT_OUTCOME, error };
  });
  const date = parseTestDate(dateTexts, now);

  const errors = {
    scoreErrors: parsedRows.map((row) => row.error),
    dateError: typeof date === 'string' ? date : undefined,
    isEveryoneAbsent: parsedRows.every((row) => row.outcome === ABSENT_OUTCOME && !row.error),
  };
  const isValid =
    !errors.dateError && !errors.isEveryoneAbsent && !errors.scoreErrors.some(Boolean);
  return {
    errors: isValid ? undefined : errors,
    /** With errors, this holds the rows that could be read. */
    outcomes: parsedRows.map((row) => row.outcome),
    date: typeof date === 'string' ? now : date,
  };
};
