import { rateBenchmark } from '@/core/fieldTests/bands';
import { rateEntry } from '@/core/fieldTests/scoring';

import { buildSoloResult } from '../../support/builders';

test.each([
  ['vo2max', 'm', 19, 55.9, 'excellent'],
  ['vo2max', 'm', 19, 56, 'superior'],
  ['vo2max', 'm', 20, 55.4, 'superior'],
  ['vo2max', 'm', 30, 40.5, 'fair'],
  ['vo2max', 'm', 30, 40.4, 'low'],
  ['vo2max', 'f', 13, 35, 'good'],
  ['vo2max', 'f', 85, 30.9, 'excellent'],
  ['leger-youth-shuttles', 'm', 9, 45, 'excellent'],
  ['leger-youth-shuttles', 'm', 9, 44, 'good'],
  ['leger-youth-shuttles', 'f', 17, 16, 'low'],
  ['cooper-metres', 'm', 20, 2800, 'good'],
  ['cooper-metres', 'm', 20, 2801, 'excellent'],
  ['cooper-metres', 'm', 19, 2299, 'low'],
  ['cooper-metres', 'f', 85, 1400, 'average'],
  ['yoyo-ir1-metres', 'm', 25, 2400, 'excellent'],
  ['yoyo-ir1-metres', 'f', 25, 1640, 'superior'],
  ['yoyo-ir2-metres', 'm', 25, 240, 'fair'],
  ['yoyo-ir2-metres', 'f', 25, 680, 'excellent'],
  ['t-test-seconds', 'm', 25, 9.49, 'excellent'],
  ['t-test-seconds', 'm', 25, 9.5, 'good'],
  ['t-test-seconds', 'f', 25, 12.5, 'average'],
  ['t-test-seconds', 'f', 25, 12.51, 'low'],
  ['ftp-w-per-kg', 'm', 25, 3.93, 'excellent'],
  ['ftp-w-per-kg', 'f', 25, 1.89, 'low'],
  ['bolt-seconds', 'f', 13, 40, 'excellent'],
  ['bolt-seconds', 'm', 85, 9.9, 'low'],
])('%s, sex %s, age %i: %d is %s', (tableId, sex, age, value, expected) => {
  expect(rateBenchmark({ tableId, value }, { sex, age }).band).toBe(expected);
});

test.each([
  ['leger', { level: '5' }, { age: 7 }, { status: 'noBenchmarkForAge' }],
  ['leger', { level: '5' }, { age: 8 }, { status: 'noBenchmarkForAge' }],
  ['leger', { level: '5' }, { age: 9 }, { band: 'good', population: { minAge: 9, maxAge: 9 } }],
  ['leger', { level: '5' }, { age: 17 }, { band: 'fair', population: { minAge: 17, maxAge: 17 } }],
  ['leger', { level: '5' }, { age: 18 }, { band: 'low', population: { minAge: 13, maxAge: 19 } }],
  ['leger', { level: '5' }, { sex: undefined }, { status: 'needsProfile' }],
  ['leger', { level: '5' }, { birthYear: undefined }, { status: 'needsProfile' }],
  ['cooper', { value: '2000' }, { age: 12 }, { status: 'noBenchmarkForAge' }],
  ['bolt', { value: '20' }, { age: 12 }, { status: 'noBenchmarkForAge' }],
  ['ftp', { value: '200' }, {}, { status: 'noValue' }],
  ['ftp', { value: '120' }, { sex: 'f', weightKg: 60 }, { band: 'fair' }],
])('%s %j for %j is rated %j', (protocol, texts, person, expected) => {
  expect(rateEntry(protocol, buildSoloResult(protocol, texts, person).entries[0])).toMatchObject(
    expected,
  );
});

test('the marker moves right as a time improves', () => {
  expect(
    rateBenchmark({ tableId: 't-test-seconds', value: 9.75 }, { sex: 'm', age: 25 }).bandProgress,
  ).toBe(0.75);
});
