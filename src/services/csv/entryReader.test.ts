import { joinLines } from '../../../test/csvFixtures';
import { parseHistoryCsv } from './historyParser';

/** Returns the entry of a single row, or the reason why it was skipped. */
function parseRow(header: string, cells: string) {
  const text = joinLines(`Date;Meal;${header}`, `2025-10-20;Lunch;${cells}`);
  const { entries, skippedRows } = parseHistoryCsv(text);
  return entries[0] ?? skippedRows[0]?.reason;
}

test.each([
  '1250',
  '1250.4',
  '1249,5',
  '1,250.0',
  '1.250,0',
  '1\u00a0250',
  '1’250',
  '1.250E+03',
  '1250 kcal',
  '5230 kJ',
])('%s is 1250 kcal', (cell) => {
  expect(parseRow('Calories', cell)).toMatchObject({ kcal: 1250 });
});

test.each(['Kilojoules', 'Energy (kJ)', 'Energie in kJ'])('%s is converted to kcal', (header) => {
  expect(parseRow(header, '1674')).toMatchObject({ kcal: 400 });
});

test('energy without a unit is not assumed to be kcal', () => {
  expect(parseRow('Energy', '1674')).toBe('unknownUnit');
});

test.each([
  [';3', 'missingValue'],
  ['n/a;3', 'missingValue'],
  ['about 300;3', 'invalidNumber'],
  ['1.2.3;3', 'invalidNumber'],
  ['300;#DIV/0!', 'invalidNumber'],
  ['300;3. Mai', 'invalidNumber'],
  ['-300;3', 'outOfRange'],
  ['10001;3', 'outOfRange'],
  ['1e999;3', 'outOfRange'],
  ['300;2501', 'outOfRange'],
  ['300;12%', 'unknownUnit'],
])('the calories and fat "%s" are skipped as %s', (cells, expectedReason) => {
  expect(parseRow('Calories;Fat (g)', cells)).toBe(expectedReason);
});

test('zero is a value and an empty nutrient is unknown', () => {
  expect(parseRow('Calories;Fat;Protein', '0;0;')).toMatchObject({
    kcal: 0,
    fat: 0,
    protein: null,
  });
});

test('a column in grams wins over a column in percent', () => {
  expect(parseRow('Calories;Fat (%);Fat (g)', '300;30;10')).toMatchObject({ fat: 10 });
});

test.each([
  ['Sodium (mg)', '500', 1.25],
  ['Sodium (g)', '0.5', 1.25],
  ['Sodium (mg);Salt (g)', '500;1.3', 1.3],
])('%s of %s is %d g of salt', (header, cells, salt) => {
  expect(parseRow(`Calories;${header}`, `300;${cells}`)).toMatchObject({ salt });
});

describe('a separator before three digits', () => {
  test.each([
    ['1.250;3,5', 1250],
    ['1.250;3.5', 1],
    ['1,250;3.5', 1250],
    ['1,250;3,5', 1],
  ])('follows the decimal mark of the other values in "%s"', (cells, kcal) => {
    expect(parseRow('Calories;Fat', cells)).toMatchObject({ kcal });
  });

  test.each(['1.250;3;4', '1.250;3,5;4.5'])('is not guessed in "%s"', (cells) => {
    expect(parseRow('Calories;Fat;Protein', cells)).toBe('ambiguousNumber');
  });

  test('is digit grouping if it is also the delimiter', () => {
    const text = joinLines('Date,Meal,Calories', '2025-10-20,Lunch,"1,250"');
    expect(parseHistoryCsv(text).entries).toMatchObject([{ kcal: 1250 }]);
  });

  test('is always digit grouping in the calories of Lose It!', () => {
    expect(parseRow('Name;Icon;Calories;Fat', 'Pie;;1,250;3,5')).toMatchObject({ kcal: 1250 });
  });
});

test('a label becomes a single line', () => {
  expect(parseRow('Calories;Food', '300;" Fish\n and\tchips\0"')).toMatchObject({
    label: 'Fish and chips',
  });
});

test('a long label is cut to 200 characters without splitting an emoji', () => {
  expect(parseRow('Calories;Food', `300;${'a'.repeat(199)}🍕`)).toMatchObject({
    label: 'a'.repeat(199),
  });
});
