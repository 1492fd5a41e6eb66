import { getItemAt } from '../../arrays';
import {
  isFieldBlank,
  parseField,
  rejectField,
  type ScoreField,
  type ScoreForm,
} from '../scoreForm';
import { getScoreForCount, type BeepProtocol } from './beepProtocol';

/**
 * The typed result of a beep test. A level without shuttles means that level completed, 0
 * shuttles means the level before it completed, and level 0 means that nothing was finished.
 */
export const createLevelForm = (protocol: BeepProtocol): ScoreForm => {
  const { repetitions, levelName, repetitionName } = protocol;
  const levels = [...new Set(repetitions.map((repetition) => repetition.level))];
  const maxLevel = Math.max(...levels);
  const hasGaps = levels.length < maxLevel;
  const levelField: ScoreField = {
    id: 'level',
    label: levelName,
    rule: {
      min: getItemAt(levels, 0),
      max: maxLevel,
      step: 1,
      values: hasGaps ? levels : undefined,
    },
  };
  const createShuttlesField = (max: number): ScoreField => ({
    id: 'shuttles',
    label: repetitionName ?? 'shuttles',
    rule: { min: 0, max, step: 1 },
  });
  const maxCountInLevel = Math.max(...repetitions.map((repetition) => repetition.countInLevel));

  return {
    fields: repetitionName ? [levelField, createShuttlesField(maxCountInLevel)] : [levelField],
    hint: repetitionName ?? 'stage',
    parseScore: (texts) => {
      const isZeroScore = texts.level?.trim() === '0' && Number(texts.shuttles ?? 0) === 0;
      if (isZeroScore) return { score: getScoreForCount(protocol, 0) };

      const level = parseField(texts, levelField);
      if (level === undefined) return rejectField(levelField);
      const firstIndex = repetitions.findIndex((repetition) => repetition.level === level);
      const { countInLevel } = getItemAt(repetitions, firstIndex);
      const shuttlesField = createShuttlesField(countInLevel);
      const shuttles = isFieldBlank(texts, shuttlesField)
        ? countInLevel
        : parseField(texts, shuttlesField);
      if (shuttles === undefined) return rejectField(shuttlesField);
      return { score: getScoreForCount(protocol, firstIndex + shuttles) };
    },
    getFieldValues: ({ level, shuttles }) => ({ level, ...(repetitionName && { shuttles }) }),
  };
};
