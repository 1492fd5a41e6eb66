import { normalizeSpaces, splitLines } from '../text/characters';
import { hasListMarker, stripListMarker } from '../text/listMarkers';
import { isExerciseTooLong } from '../workouts/validateWorkout';
import { WORKOUT_LIMITS } from '../workouts/workout';

const MAX_TEXT_LENGTH = 20_000;
const HEADING = /[:：]$|^#+\s/;

// A comma between digits is part of a number ("1,5 km"); one inside brackets is part of the name.
const INLINE_SEPARATOR = /(?:[;；、，\t•]|(?<!\d),|,(?!\d))(?![^()]{0,40}\))/;

export interface ExerciseList {
  names: string[];
  /** The title and headings, which are not names. */
  skippedLines: string[];
  error?: 'textTooLong' | 'tooManyNames' | 'nameTooLong';
}

const cleanName = (text: string) =>
  stripListMarker(normalizeSpaces(text))
    .replace(/\s*[,;]$/, '')
    .replace(/^["“](.*)["”]$/, '$1');

const hasContent = (text: string) => /[^\s\-–—_=*•.,;"]/.test(text);

/** Once a list opens with "1." and a word, "2.400 m" is its second item and not a decimal. */
const normalizeNumbering = (lines: string[]) => {
  const firstIndex = lines.findIndex((line) => /^1\.\D/.test(line));
  return lines.map((line, index) => {
    const marker = `${index - firstIndex + 1}.`;
    if (firstIndex >= 0 && line.startsWith(marker)) return line.replace(marker, `${marker} `);
    // A spreadsheet's row-number column is list numbering too.
    return line.replace(/^(\d{1,3})\t/, '$1. ');
  });
};

const isTitleLine = (line: string, followingLines: string[]) =>
  followingLines.length > 0 &&
  !hasListMarker(line) &&
  followingLines.every((other) => hasListMarker(other) || HEADING.test(other));

const findError = (names: string[]) => {
  if (names.length > WORKOUT_LIMITS.maxRounds) return 'tooManyNames';
  return names.some(isExerciseTooLong) ? 'nameTooLong' : undefined;
};

/** Reads pasted names: one per line, or separated by commas or semicolons. */
export const parseExerciseList = (text: string): ExerciseList => {
  if (text.length > MAX_TEXT_LENGTH) return { names: [], skippedLines: [], error: 'textTooLong' };

  const lines = normalizeNumbering(
    splitLines(text)
      .map((line) => line.trim())
      .filter(hasContent),
  );
  const [firstLine = '', ...followingLines] = lines;
  const bodyLines = isTitleLine(firstLine, followingLines) ? followingLines : lines;
  const nameLines = bodyLines.filter((line) => !HEADING.test(line));
  const skippedLines = lines.filter((line) => !nameLines.includes(line));

  // A bare number in a spreadsheet row is a count of repetitions.
  const isCountCell = (cell: string) => /^\d+$/.test(cell) && text.includes('\t');

  // In a bulleted or numbered list each line is one name, commas included: "1. Jab, cross".
  const isMarkedList = nameLines.length > 1 && nameLines.every(hasListMarker);
  const names = nameLines
    .flatMap((line) => (isMarkedList ? [line] : line.split(INLINE_SEPARATOR)))
    .map(cleanName)
    .filter((name) => hasContent(name) && !isCountCell(name));
  return { names, skippedLines, error: findError(names) };
};
