import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { detectColumns } from '@/core/roster/classList/detectColumns';
import { readAthletes } from '@/core/roster/classList/readAthletes';
import { readTable } from '@/core/roster/classList/readTable';

const NAMES = ['Léa De Brival', 'Timéo Vornay', 'Jette Öllbrück'];
const DETAILED = ['Léa De Brival f 2014', 'Timéo Vornay m 2013', 'Jette Öllbrück f 2014'];

const readList = (text, sexAnswers) => {
  const table = readTable(text);
  return readAthletes(table, { roles: detectColumns(table, 2027), currentYear: 2027, sexAnswers });
};
const describeAthletes = (text) =>
  readList(text).athletes.map(({ name, sex, birthYear }) =>
    [name, sex, birthYear].filter(Boolean).join(' '),
  );
const readFixture = (name) => readFileSync(`test/fixtures/rosters/${name}.txt`, 'utf8');

test.each([
  ['french-semicolons', ['DE BRIVAL Léa f 2014', 'VORNAY Timéo m 2013', 'ÖLLBRÜCK Jette f 2014']],
  ['german-short-years', DETAILED],
  ['names-only', NAMES],
  ['no-header', DETAILED],
  ['numbered-surname-first', ['Léa DE BRIVAL', 'Timéo VORNAY', 'Jette ÖLLBRÜCK']],
  ['sheet-with-title', DETAILED],
  ['spanish-m-is-female', DETAILED],
])('%s gives its three pupils', (fixture, expected) => {
  expect(describeAthletes(readFixture(fixture))).toEqual(expected);
});

test('class and weight columns are kept', () => {
  const { athletes } = readList(readFixture('german-short-years'));
  expect(athletes.map(({ group, weightKg }) => [group, weightKg])).toEqual([
    ['7b', 41.5],
    ['7b', 47],
    ['7b', undefined],
  ]);
});

test.each([
  ['en', 'Last name;First name;Sex;DOB', 'Girl', 'Boy'],
  ['fr', 'NOM;Prénom;Sexe;Date de naissance', 'F', 'G'],
  ['es', 'Apellidos;Nombre;Sexo;Año de nacimiento', 'M', 'H'],
  ['pt', 'Sobrenome;Nome;Gênero;Data de nascimento', 'F', 'M'],
  ['de', 'Name;Vorname;Geschlecht;Jahrgang', 'w', 'm'],
  ['it', 'Cognome;Nome;Sesso;Data di nascita', 'F', 'M'],
  ['pl', 'Nazwisko;Imię;Płeć;Rok urodzenia', 'K', 'M'],
  ['nl', 'Achternaam;Voornaam;Geslacht;Geboortedatum', 'V', 'M'],
  ['tr', 'SOYADI;ADI;CİNSİYETİ;Doğum Tarihi', 'K', 'E'],
  ['ja', '姓;名;性別;生年月日', '女', '男'],
])('headers and sex codes in %s are understood', (_, header, female, male) => {
  const text = `${header}\nDe Brival;Léa;${female};2014\nVornay;Timéo;${male};2013\nÖllbrück;Jette;${female};2014`;
  expect(describeAthletes(text)).toEqual(DETAILED);
});

test.each([
  NAMES.join(', '),
  NAMES.join('; '),
  `Girls:\n${NAMES[0]}\nBoys:\n${NAMES[1]}\n${NAMES[2]}\nPage 1 of 1`,
  ['```', ...NAMES, '```'].join('\n'),
  ['Source: school office', ...NAMES].join('\n'),
  `Class 7b\n${NAMES.join('\n')}\nTotal: 3`,
  `Tuesday runners:\n- ${NAMES.join('\n- ')}\n3 pupils`,
  `Class 7b, autumn term\n\n${NAMES.join('\n')}`,
  `Class 7b: ${NAMES.join(', ')}`,
  `Class 7b\n${NAMES.join(', ')}`,
  `Nom\n${NAMES.join('\n')}`,
  `${NAMES.join(',\n')}`,
  '1 Léa De Brival\n2 Timéo Vornay\n3 Jette Öllbrück',
  '1\tLéa De Brival\tlea@example.org\n2\tTiméo Vornay\ttv@example.org\n3\tJette Öllbrück\t',
  'De Brival, Léa\nTiméo Vornay\nJette Öllbrück',
  'Name\nDe Brival, Léa\nVornay, Timéo\nÖllbrück, Jette',
  'Name,Address\n"De Brival, Léa","1 High St\nTown"\nTiméo Vornay,\nJette Öllbrück,',
  '| Name | Id |\n|---|---|\n| Léa De Brival | 1 |\n| Timéo Vornay | 2 |\n| Jette Öllbrück | 3 |',
])('%j gives the three names', (text) => {
  expect(describeAthletes(text)).toEqual(NAMES);
});

test.each([
  'Léa De Brival f 2014\nTiméo Vornay m 2013\nJette Öllbrück f 2014',
  'Léa De Brival F 09/04/2014\nTiméo Vornay M 2013-11-21\nJette Öllbrück F 30.1.2014',
  'Léa De Brival - F - 2014\nTiméo Vornay - M - 2013\nJette Öllbrück - F - 2014',
  'Autumn fitness\n\nLéa De Brival,f,2014\nTiméo Vornay,m,2013\nJette Öllbrück,f,2014\nTotal,3,',
])('%j gives names and details', (text) => {
  expect(readList(text).athletes).toMatchObject([
    { name: NAMES[0], sex: 'f', birthYear: 2014 },
    { name: NAMES[1], sex: 'm', birthYear: 2013 },
    { name: NAMES[2], sex: 'f', birthYear: 2014 },
  ]);
});

test('a first pupil without details is not taken for a title', () => {
  expect(describeAthletes('Léa De Brival\nTiméo Vornay,m,2013\nJette Öllbrück,f,2014')[0]).toBe(
    'Léa De Brival',
  );
});

test('a surname that is also a title word is kept', () => {
  expect(describeAthletes('Noor List\nLéa Vornay\nTiméo Vornay')[0]).toBe('Noor List');
});

test('a comma-separated list may wrap over several lines', () => {
  expect(describeAthletes('Léa, Timéo, Jette,\nNoor, Ugo')).toEqual([
    'Léa',
    'Timéo',
    'Jette',
    'Noor',
    'Ugo',
  ]);
});

test('names that all contain digits are kept', () => {
  expect(describeAthletes('Runner 1\nRunner 2\nRunner 3')).toEqual([
    'Runner 1',
    'Runner 2',
    'Runner 3',
  ]);
});

test.each([
  '2014',
  '4/9/2014',
  '2014-04-09T00:00:00',
  '9 April 2014',
  'Apr 9, 2014',
  '9-Apr-14',
  '09.04.14',
  '20140409',
  '41738',
  '2014年4月9日',
  '平成26年4月9日',
])('the date %j gives 2014', (date) => {
  expect(readList(`Name\tBorn\nLéa\t${date}`).athletes[0].birthYear).toBe(2014);
});

test('an unreadable year is pointed out', () => {
  expect(readList('Name;Born\nLéa;soon').athletes[0]).toMatchObject({
    birthYear: undefined,
    unreadCells: ['soon'],
  });
});

describe('a column of only M under a Spanish header', () => {
  const text = 'Nombre;Sexo\nLéa;M\nJette;M';

  test('is not guessed', () => {
    expect(readList(text)).toMatchObject({
      ambiguousCodes: ['m'],
      athletes: [{ sex: undefined }, { sex: undefined }],
    });
  });

  test("follows the user's answer", () => {
    expect(readList(text, new Map([['m', 'f']])).athletes).toMatchObject([
      { sex: 'f' },
      { sex: 'f' },
    ]);
  });
});

test('2,000 rows under a header are accepted', () => {
  expect(readTable(`Name\n${'Léa\n'.repeat(2000)}`).rows).toHaveLength(2000);
});

test.each([
  ['2,001 rows', 'Léa\n'.repeat(2001)],
  ['over 1 MB', 'é'.repeat(600_000)],
])('%s is refused', (_, text) => {
  expect(readTable(text)).toBeUndefined();
});

test('fuzz: any column order, delimiter, quoting and line ending gives the same athletes', () => {
  const columns = [
    ['Name', ...NAMES],
    ['Sex', 'f', 'm', 'f'],
    ['Born', '2014', '2013', '2014'],
    ['Pupil number', '2001', '2002', '2003'],
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(columns, { minLength: 4 }),
      fc.constantFrom('\t', ';', ',', '|'),
      fc.constantFrom('', '"'),
      fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      fc.constantFrom('', '\uFEFF', 'Class 7b, autumn term\n'),
      (order, delimiter, quote, lineEnding, prefix) => {
        const lines = [0, 1, 2, 3].map((row) =>
          order.map((column) => quote + column[row] + quote).join(delimiter),
        );
        expect(describeAthletes(prefix + lines.join(lineEnding))).toEqual(DETAILED);
      },
    ),
  );
});

test('fuzz: arbitrary text never gives a blank name', () => {
  const token = fc.constantFrom(
    'Léa',
    'Name',
    'Sexo',
    'M',
    '2014',
    '1.',
    '"',
    ',',
    ';',
    '\t',
    '\n',
    ' ',
    '-',
    'Total',
    '__proto__',
    '😀',
  );
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 40, size: 'max' }), (text) => {
      expect(readList(text).athletes.filter(({ name }) => name.trim() === '')).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
