import { parse } from 'papaparse';

import { correctEntry } from '@/core/fieldTests/scoring';
import { loadLanguage } from '@/i18n/loadLanguage';
import { createRankingCsv, createSoloSummary } from '@/i18n/resultExport';

import { buildSoloResult, buildTeamResult } from '../../support/builders';

const createLegerResult = (name) =>
  buildTeamResult('leger', { [name]: { level: '6', shuttles: '4' } });
const readFirstRecord = (result) => parse(createRankingCsv(result, '.'), { header: true }).data[0];

beforeAll(() => loadLanguage('en', 'en-GB'));

test('the CSV has a BOM, and level and shuttles in separate columns', () => {
  expect(createRankingCsv(createLegerResult('Léa'), '.')).toBe(
    '\uFEFFTest,Date,Group,Rank,Name,Sex,Age,Level,Shuttles,Aerobic speed (km/h),VO₂max (ml/kg/min),Distance (m),Band,Status\r\n' +
      'Léger 20 m,2027-01-08,7b,1,Léa,Female,13,6,4,10.5,43.8,880,Excellent,Recorded\r\n',
  );
});

test('a region with a decimal comma gets semicolons', () => {
  expect(createRankingCsv(createLegerResult('Léa'), ',')).toContain(';6;4;10,5;43,8;880;');
});

test.each(['=1+1', '+Léa', '-Léa', '@Léa'])('the name %j stays text', (name) => {
  expect(readFirstRecord(createLegerResult(name)).Name).toBe(`'${name}`);
});

test('a name with a comma and quotes stays in one cell', () => {
  expect(readFirstRecord(createLegerResult('Léa, "Lé"')).Name).toBe('Léa, "Lé"');
});

test('an absent athlete has a status and no score', () => {
  const result = correctEntry(createLegerResult('Léa'), 0, { status: 'absent' });
  expect(readFirstRecord(result)).toMatchObject({
    Rank: '',
    Level: '',
    'Distance (m)': '',
    Band: '',
    Status: 'Absent',
  });
});

test('a 2 km time shows its tenths', () => {
  expect(createSoloSummary(buildSoloResult('run-2km', { minutes: '8', seconds: '5,6' }))).toContain(
    '8:05.6',
  );
});

test('a solo result is shared as readable lines', () => {
  expect(createSoloSummary(buildSoloResult('half-cooper', { value: '1500' })).split('\n')).toEqual([
    'Half-Cooper · 8 Jan 2027',
    'Aerobic speed: 15.0 km/h',
    'VO₂max: 52.5 ml/kg/min',
    'Distance: 1,500 m',
    'Excellent',
  ]);
});
