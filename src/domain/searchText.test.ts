import { normalizeSearchText } from './searchText';

test.each([
  ['Smørrebrød', 'smorrebrod'],
  ['Łosoś', 'losos'],
  ['Bœuf', 'boeuf'],
  ['Weißbrot', 'weissbrot'],
])('"%s" is searched as "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
