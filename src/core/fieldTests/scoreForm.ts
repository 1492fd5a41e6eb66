import { parseNumberByRule, type NumberRule } from '../text/parseNumber';
import { createRawScore, type Score } from './testResult';

export interface ScoreField {
  id: string;
  label:
    | 'stage'
    | 'level'
    | 'shuttles'
    | 'bouts'
    | 'vift'
    | 'distance'
    | 'minutes'
    | 'seconds'
    | 'time'
    | 'sprint'
    | 'power';
  /** Numbers a repeated field: "Sprint 3". */
  ordinal?: number;
  rule: NumberRule;
}

/** The text typed into each field, by field id. */
export type ScoreTexts = Partial<Record<string, string>>;

export type ScoreError = { fieldId: string } & (
  { code: 'range'; rule: NumberRule } | { code: 'stageOrSpeed' }
);

export type ScoreParseResult =
  { score: Score; error?: undefined } | { score?: undefined; error: ScoreError };

export interface ScoreForm {
  fields: ScoreField[];
  hint?: 'stage' | 'shuttles' | 'bouts' | 'stageOrSpeed';
  parseScore: (texts: ScoreTexts) => ScoreParseResult;
  /** The inverse of `parseScore`, to fill the form for a correction. */
  getFieldValues: (score: Score) => Record<string, number>;
}

export const isFieldBlank = (texts: ScoreTexts, field: ScoreField): boolean =>
  (texts[field.id] ?? '').trim() === '';

export const parseField = (texts: ScoreTexts, field: ScoreField): number | undefined =>
  parseNumberByRule(texts[field.id] ?? '', field.rule);

export const rejectField = ({ id, rule }: ScoreField): ScoreParseResult => ({
  error: { fieldId: id, code: 'range', rule },
});

/** A form with one field, which is the raw value. */
export const createValueForm = (label: ScoreField['label'], rule: NumberRule): ScoreForm => {
  const field = { id: 'value', label, rule };
  return {
    fields: [field],
    parseScore: (texts) => {
      const value = parseField(texts, field);
      return value === undefined ? rejectField(field) : { score: createRawScore(value) };
    },
    getFieldValues: ({ rawValue }) => ({ value: rawValue }),
  };
};
