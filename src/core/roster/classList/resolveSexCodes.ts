import type { Sex } from '../athlete';
import { CONTEXTUAL_SEX_CODES } from './cells';
import { getTermKey, SEX_BY_CODE } from './terms';

/** Under these headers M may be "mujer" or "mulher", and V "varón". */
const IBERIAN_HEADERS = ['sexo', 'genero'];
/** With no header, or a Dutch one ("meisje"), M alone may be female too. */
const AMBIGUOUS_HEADERS = ['', 'geslacht', ...IBERIAN_HEADERS];

const resolveContextualCode = (code: string, codes: string[], headerKey: string) => {
  if (code === 'v') return IBERIAN_HEADERS.includes(headerKey) ? undefined : 'f';

  // A letter means the opposite of the other letters in its column: M beside H is female.
  const otherLetters = codes.filter((other) => other !== code && /^[a-z]$/.test(other));
  const otherSexes = otherLetters.map((other) => SEX_BY_CODE.get(other));
  if (otherSexes.includes('m')) return otherSexes.includes('f') ? undefined : 'f';
  if (otherSexes.includes('f')) return 'm';

  if (code !== 'm') return undefined;
  const unclearHeaders = codes.includes('v') ? IBERIAN_HEADERS : AMBIGUOUS_HEADERS;
  return unclearHeaders.includes(headerKey) ? undefined : 'm';
};

/** Reads a sex column as a whole. `ambiguousCodes` are those that only the user can settle. */
export const resolveSexCodes = (cells: string[], header: string) => {
  const codes = [...new Set(cells.map(getTermKey))];
  const sexByCode = new Map<string, Sex | undefined>(
    codes.map((code) => [
      code,
      CONTEXTUAL_SEX_CODES.includes(code)
        ? resolveContextualCode(code, codes, getTermKey(header))
        : SEX_BY_CODE.get(code),
    ]),
  );
  const ambiguousCodes = codes.filter(
    (code) => CONTEXTUAL_SEX_CODES.includes(code) && sexByCode.get(code) === undefined,
  );
  return { sexByCode, ambiguousCodes };
};
