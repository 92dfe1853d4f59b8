import type { Language } from '../../domain/types';
import { listCatalogItems } from './catalog';
import { searchCatalog } from './catalogSearch';

function findFirstName(query: string, language: Language) {
  return searchCatalog(query, language)[0]?.name;
}

test.each([
  ['a prefix', 'bana', 'Banana'],
  ['a plural', 'peaches', 'Peach'],
  ['a singular', 'blackberry', 'Blackberries'],
  ['a synonym', 'courgette', 'Zucchini, raw'],
  ['another word order', 'juice orange', 'Orange juice'],
  ['a missing space', 'peanutbutter', 'Peanut butter'],
  ['a missing letter', 'chiken', 'Chicken breast, cooked'],
  ['a wrong letter', 'avacado', 'Avocado'],
  ['swapped letters', 'mlik', 'Whole milk'],
  ['misplaced double letters', 'brocolli', 'Broccoli, raw'],
  ['another cooking method', 'steamed broccoli', 'Broccoli, cooked'],
  ['an attribute that no name has', 'fresh strawberries', 'Strawberries'],
])('English search tolerates %s', (_description, query, expectedName) => {
  expect(findFirstName(query, 'en')).toBe(expectedName);
});

test.each([
  ['a plural', 'Spiegeleier', 'Spiegelei'],
  ['an inflected adjective', 'gekochtes Ei', 'Ei, gekocht'],
  ['a compound typed as two words', 'Hähnchen Brust', 'Hähnchenbrust, gebraten'],
  ['two words typed as a compound', 'Schokorosinen', 'Schoko-Rosinen'],
  ['a typo in the first part of a compound', 'Hänchen', 'Hähnchenbrust, gebraten'],
  ['a transliterated umlaut', 'haehnchenbrust', 'Hähnchenbrust, gebraten'],
])('German search tolerates %s', (_description, query, expectedName) => {
  expect(findFirstName(query, 'de')).toBe(expectedName);
});

test('one letter finds only names that start with it', () => {
  const initials = new Set(searchCatalog('b', 'en').map((food) => food.name[0]));

  expect([...initials]).toEqual(['B']);
});

test('the last part of a compound finds the compound', () => {
  expect(searchCatalog('brot', 'de').map((food) => food.name)).toContain('Vollkornbrot');
});

test.each([
  ['Eis', 'Milchreis'],
  ['Wein', 'Wildschwein, gebraten'],
])('"%s" is no compound part of "%s"', (query, unrelatedName) => {
  expect(searchCatalog(query, 'de').map((food) => food.name)).not.toContain(unrelatedName);
});

test.each([
  ['banana', 'en', 'Banana'],
  ['milk', 'en', 'Whole milk'],
  ['Apfel', 'de', 'Apfel'],
  ['Ei', 'de', 'Ei'],
] as const)('"%s" ranks the plain food above dishes', (query, language, expectedName) => {
  expect(findFirstName(query, language)).toBe(expectedName);
});

test.each([
  ['quark', 'en'],
  ['skyr', 'en'],
  ['Quark', 'de'],
  ['Magerquark', 'de'],
  ['Schorle', 'de'],
  ['Hafermilch', 'de'],
] as const)('"%s" (%s) gets no stand-in', (query, language) => {
  expect(searchCatalog(query, language)).toEqual([]);
});

test.each(['', '  ', ',', 'apple '.repeat(100)])(
  'blank or overlong query %# finds nothing',
  (query) => {
    expect(searchCatalog(query, 'en')).toEqual([]);
  },
);

test.each(['en', 'de'] as const)('every %s name finds its food in the top three', (language) => {
  const unreachableNames = listCatalogItems(language)
    .map(({ food }) => food.name)
    .filter(
      (name) =>
        !searchCatalog(name, language)
          .slice(0, 3)
          .some((food) => food.name === name),
    );

  expect(unreachableNames).toEqual([]);
});
