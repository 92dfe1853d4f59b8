import { parseQuickEntry } from './quickEntryParser';

test.each([
  ['350', 350, null],
  [' 350 kcal ', 350, null],
  ['350,5', 351, null],
  ['1.200', 1200, null],
  ['1 200', 1200, null],
  ['Pizza with friends 800 kcal', 800, 'Pizza with friends'],
  ['800 Kalorien Döner', 800, 'Döner'],
  ['Pizza 1 200 kcal', 1200, 'Pizza'],
  ['Menu 2, 800 kcal', 800, 'Menu 2'],
])('"%s" is a quick entry of %d kcal', (text, kcal, label) => {
  expect(parseQuickEntry(text)).toMatchObject({ kind: 'quick', kcal, label, protein: null });
});

test.each(['', '0', '10001', '-5', '1.2.3', '350 g', 'Flour 405', '2 eggs', '4099900000017'])(
  '"%s" is no quick entry',
  (text) => {
    expect(parseQuickEntry(text)).toBeNull();
  },
);
