import { layOutTiles } from '@/core/roster/layOutTiles';
import { mergeAthletes } from '@/core/roster/mergeAthletes';
import { createTileLabels } from '@/core/roster/tileLabels';

describe('merging a pasted list', () => {
  const stored = [{ id: 'lea', name: 'Léa De Brival', group: '7b', sex: 'f' }];

  test('matches a stored athlete regardless of case and accents, and fills in details', () => {
    expect(
      mergeAthletes(stored, [{ name: 'LEA DE BRIVAL', group: '7B', birthYear: 2014 }]),
    ).toEqual({ added: [], updated: [{ ...stored[0], birthYear: 2014 }] });
  });

  test('treats the same name in another group as another athlete', () => {
    expect(mergeAthletes(stored, [{ name: 'Léa De Brival', group: '8a' }]).added).toHaveLength(1);
  });

  test('keeps a name listed twice as two people, however often it is pasted', () => {
    const pasted = [
      { name: 'Noor', group: '7b' },
      { name: 'Noor', group: '7b' },
    ];
    const { added } = mergeAthletes([], pasted);
    expect([added.length, mergeAthletes(added, pasted).added.length]).toEqual([2, 0]);
  });
});

test.each([
  [
    ['Léa Brival', 'Timéo Vornay'],
    ['Léa', 'Timéo'],
  ],
  [
    ['Léa Brival', 'Lea Vornay'],
    ['Léa B.', 'Lea V.'],
  ],
  [
    ['Léa Brival', 'Léa Brosset'],
    ['Léa Bri.', 'Léa Bro.'],
  ],
  [
    ['Léa', 'Léa Brival', 'Léane Vornay'],
    ['Léa', 'Léa B.', 'Léane'],
  ],
  [
    ['Noor Vornay', 'Noor Vornay'],
    ['Noor (1)', 'Noor (2)'],
  ],
  [
    ['Runner 1', 'Runner 12'],
    ['Runner 1', 'Runner 12'],
  ],
  [
    ['DE BRIVAL Léa', 'VORNAY Timéo'],
    ['Léa', 'Timéo'],
  ],
  [['TJ Vornay'], ['TJ']],
])('the tiles of %j read %j', (names, expected) => {
  expect(createTileLabels(names)).toEqual(expected);
});

test.each([
  [366, 570, 6],
  [296, 360, 3],
])('up to 40 tiles of at least 44 px fit %i × %i', (width, height, gap) => {
  for (let tileCount = 1; tileCount <= 40; tileCount += 1) {
    const tile = layOutTiles(tileCount, { width, height, gap, minTileSize: 44 });
    const capacity =
      Math.floor((width + gap) / (tile.width + gap)) *
      Math.floor((height + gap) / (tile.height + gap));
    expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(44);
    expect(capacity).toBeGreaterThanOrEqual(tileCount);
  }
});
