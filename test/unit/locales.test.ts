import { readdirSync, readFileSync } from 'node:fs';

const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de', 'it', 'pl', 'nl', 'tr', 'ja'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );

const readStrings = (language) =>
  flattenStrings(JSON.parse(readFileSync(`assets/locales/${language}.json`, 'utf8')));
const listPlaceholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const english = new Map(readStrings('en'));

describe.each(LANGUAGES)('%s', (language) => {
  const strings = readStrings(language);
  const listTexts = (keyPattern) =>
    strings.filter(([key]) => keyPattern.test(key)).map(([, text]) => text);

  test('has exactly the English keys, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(strings.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of the English text', () => {
    const mismatches = strings.filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(english.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );
    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test.each([
    ['exercise names', /^exercises\./, 30],
    ['session titles', /^sessions\..*\.title$/, 40],
  ])('has distinct %s within the length limit', (_, keyPattern, maxLength) => {
    const texts = listTexts(keyPattern);
    expect(
      texts.filter((text, index) => text.length > maxLength || texts.indexOf(text) !== index),
    ).toEqual([]);
  });
});

// The type checker rejects a key that does not exist. This finds keys that nothing uses.
test('every English key is used in the source', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const keyPatterns = [...source.matchAll(/['`]([a-z]\w*\.(?:[\w.]|\$\{[^}]+\})+)['`]/gi)].map(
    ([, literal]) =>
      new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`),
  );
  const unusedKeys = [...english.keys()].filter(
    (key) => !keyPatterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, ''))),
  );
  expect(unusedKeys).toEqual([]);
});
