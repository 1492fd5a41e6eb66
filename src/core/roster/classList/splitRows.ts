import { parse } from 'papaparse';

import { normalizeSpaces } from '../../text/characters';
import { stripListMarker } from '../../text/listMarkers';

const DELIMITERS = ['\t', ';', '|', ',', '、', '，', ' - ', ' – '];

/** A line of a message, such as "Léa De Brival f 2014" or "Léa De Brival (2014)". */
const SPACED_ROW =
  /^(\D{1,60}?)(?: ([mfwvkh]))? \(?((?:\d\d?[./-]){0,2}(?:19|20)\d\d(?:-\d\d){0,2})\)?(?: ([mfwvkh]))?$/i;

const splitAtSpaces = (line: string) => {
  const [, name, sexBefore, year = '', sexAfter] = SPACED_ROW.exec(stripListMarker(line)) ?? [];
  return name ? [name, sexBefore ?? sexAfter ?? '', year] : [line.replace(/^"(.*)"$/, '$1')];
};

/** Papa Parse's own guess is misled by title lines, and by rows that hold only a name. */
const chooseDelimiter = (lines: string[]) => {
  const countLines = (delimiter: string) => lines.filter((line) => line.includes(delimiter)).length;
  return (
    DELIMITERS.find((delimiter) => countLines(delimiter) * 2 >= lines.length) ??
    DELIMITERS.find((delimiter) => countLines(delimiter) > 0)
  );
};

export const splitRows = (lines: string[]): string[][] => {
  const delimiter = chooseDelimiter(lines);
  if (!delimiter) return lines.map(normalizeSpaces).map(splitAtSpaces);

  const parseText = (text: string) => parse<string[]>(text, { delimiter });
  const { data, errors } = parseText(lines.join('\n'));
  // An unbalanced quote would swallow the following lines, so each line is then parsed alone.
  const rows = errors.length === 0 ? data : lines.flatMap((line) => parseText(line).data);
  return rows.map((row) => row.map(normalizeSpaces));
};
