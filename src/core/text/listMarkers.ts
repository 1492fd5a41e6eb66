const BULLET =
  /^(?:[-–—*+>]\s+|[-–—*](?=\p{L})|[•◦▪▫■□●○‣·・→✓✔☐☑✅]\uFE0F?\s*)(?:\[[ xX]?\]\s*)?/u;

// A number is a marker only with its punctuation: "400 m run", "1.5 km" and "10-20-30" are names.
const NUMBERING =
  /^(?:[(（]?[\d０-９]{1,4}(?:[)）、]|[.．:](?![\d０-９]))[-)]?|\d{1,3}\s?[-–—]\s(?!\d+\s?[-–—])|#\d{1,4}\s|[a-zA-Z]\)\s|[①-⑳]|\d\uFE0F?\u20E3)\s*/;

/** Removes a leading bullet or list number from a trimmed line. */
export const stripListMarker = (line: string): string =>
  line.replace(BULLET, '').replace(NUMBERING, '');

export const hasListMarker = (line: string): boolean => stripListMarker(line) !== line;
