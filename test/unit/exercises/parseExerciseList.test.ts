import * as fc from 'fast-check';

import { parseExerciseList } from '@/core/exercises/parseExerciseList';

test.each([
  'Burpee\n400 m run\nPush-up',
  'Burpee, 400 m run, Push-up',
  'Burpee,400 m run,Push-up,',
  'Burpee; 400 m run; Push-up',
  'Burpee\t10\n400 m run\t1\nPush-up\t12',
  'Warm-up:\n- Burpee\nMain:\n- 400 m run\n- Push-up',
  'Burpee\t400 m run\tPush-up',
  'Burpee、400 m run、Push-up',
  '\uFEFF1. Burpee\r\n\r\n2) 400 m run\r\n3 - Push-up\r\n',
  '1.Burpee\n2.400 m run\n3.Push-up',
  '1. Burpee, 2. 400 m run, 3. Push-up',
  '• Burpee\n- 400 m run\n* Push-up',
  '- [ ] Burpee\n- [x] 400 m run\n- [ ] Push-up',
  'Leg day:\nBurpee\n400 m run\nPush-up',
  'Monday\n1. Burpee\n2. 400 m run\n3. Push-up',
  '1\tBurpee\n2\t400 m run\n3\tPush-up',
  '"Burpee","400 m run","Push-up"',
  '  Burpee  \n---\n400\u00a0m  run\nPush-up',
])('%j gives the three names', (text) => {
  expect(parseExerciseList(text)).toMatchObject({
    names: ['Burpee', '400 m run', 'Push-up'],
    error: undefined,
  });
});

test.each([
  '1.5 km run',
  '1,5 km run',
  '10-20-30',
  '30/30',
  '10 burpees',
  '1:30 plank',
  '90/90 stretch',
  'Lunge (left, right)',
  'A-skip',
])('%j stays whole', (name) => {
  expect(parseExerciseList(`Squat\n${name}`).names).toEqual(['Squat', name]);
});

test('a comma inside a numbered line is part of the name', () => {
  expect(parseExerciseList('1. Jab, cross\n2. Hook').names).toEqual(['Jab, cross', 'Hook']);
});

test('a long name is reported and not cut', () => {
  expect(parseExerciseList('x'.repeat(31))).toMatchObject({
    names: ['x'.repeat(31)],
    error: 'nameTooLong',
  });
});

test.each([
  [100, undefined],
  [101, 'tooManyNames'],
  [50_000, 'textTooLong'],
])('%i names give the error %s', (count, expected) => {
  expect(parseExerciseList('Squat\n'.repeat(count)).error).toBe(expected);
});

test('fuzz: any list of names survives any marker and line ending', () => {
  const name = fc.constantFrom(
    'Burpee',
    '400 m run',
    'Şınav',
    'バーピー',
    '🔥 Finisher',
    '10-20-30',
    "Farmer's walk",
  );
  const marker = fc.constantFrom(
    () => '',
    () => '- ',
    () => '• ',
    (number) => `${number}. `,
    (number) => `(${number}) `,
  );
  fc.assert(
    fc.property(
      fc.array(name, { minLength: 1 }),
      marker,
      fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      (names, getMarker, lineEnding) => {
        const text = names.map((line, index) => getMarker(index + 1) + line).join(lineEnding);
        expect(parseExerciseList(text).names).toEqual(names);
      },
    ),
  );
});

test('fuzz: arbitrary text never gives a blank name', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'a1.,;-•"()\n\t :\u200B😀'),
        maxLength: 60,
        size: 'max',
      }),
      (text) => {
        expect(parseExerciseList(text).names.filter((name) => name.trim() === '')).toEqual([]);
      },
    ),
  );
});
