import { CSV_FIXTURES, joinLines } from '../../../test/csvFixtures';
import { parseHistoryCsv } from './historyParser';

const HEADER = 'Date,Meal,Food,Calories,Fat (g)';
const FIRST_ROW = '2025-10-20,Lunch,"Soup, clear",120,3.5';
const SECOND_ROW = '2025-10-21,Dinner,Käsespätzle,810,39.5';
const CLEAN_TEXT = joinLines(HEADER, FIRST_ROW, SECOND_ROW);

function replaceDelimiter(delimiter: string) {
  return CLEAN_TEXT.replace(/,(?! )/g, delimiter);
}

test.each([
  ['nothing unusual', CLEAN_TEXT],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['a space after each delimiter', replaceDelimiter(', ')],
  ['decimal commas', replaceDelimiter(';').replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN_TEXT.replace(/(\d+)\.(\d)/g, '"$1,$2"')],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line ends', `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}`],
  ['an upper-case header', joinLines(HEADER.toUpperCase(), FIRST_ROW, SECOND_ROW)],
  ['an upper-case meal', CLEAN_TEXT.replace('Lunch', 'LUNCH')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['empty rows', joinLines('', HEADER, ',,,,', FIRST_ROW, '  ', SECOND_ROW, '')],
  ['a title', `My diary; October; 2025\n\n${CLEAN_TEXT}`],
  ['a separator hint', `sep=;\n${replaceDelimiter(';')}`],
  ['a trailing delimiter', joinLines(HEADER, `${FIRST_ROW},`, `${SECOND_ROW},`)],
  ['a repeated header', joinLines(HEADER, FIRST_ROW, `\ufeff${HEADER}`, SECOND_ROW)],
  [
    'a second header in another order',
    joinLines(
      HEADER,
      FIRST_ROW,
      'Fat,Calories,Food,Meal,Date',
      '39.5,810,Käsespätzle,Dinner,2025-10-21',
    ),
  ],
])('a file with %s gives the clean result', (_description, text) => {
  expect(parseHistoryCsv(text)).toMatchObject({
    entries: [
      { date: '2025-10-20', meal: 'lunch', label: 'Soup, clear', kcal: 120, fat: 3.5 },
      { date: '2025-10-21', meal: 'dinner', label: 'Käsespätzle', kcal: 810, fat: 39.5 },
    ],
    skippedRows: [],
  });
});

test('line numbers count titles, empty rows and line breaks inside cells', () => {
  const text = joinLines(
    'Title',
    HEADER,
    '2025-10-20,Lunch,"Two\nlines",120,3',
    '',
    'Total,,,120,3',
  );
  expect(parseHistoryCsv(text, {}, 'diary.csv').skippedRows).toEqual([
    { fileName: 'diary.csv', line: 6, reason: 'invalidDate' },
  ]);
});

test.each([
  ['cut off', '2025-10-20,Lunch,Soup,12'],
  ['shifted by an unquoted decimal comma', '2025-10-20,Lunch,Soup,120,5,3'],
])('a row that is %s is skipped', (_description, row) => {
  expect(parseHistoryCsv(joinLines(HEADER, row))).toMatchObject({
    entries: [],
    skippedRows: [{ line: 2, reason: 'columnCount' }],
  });
});

test('a weight row may omit its last cells', () => {
  const text = joinLines('Date,Weight (kg),Calories', '2025-10-20,70');
  expect(parseHistoryCsv(text).weights).toEqual([{ date: '2025-10-20', weightKg: 70 }]);
});

test('an unclosed quote names its line instead of swallowing the rows below', () => {
  const text = joinLines(HEADER, SECOND_ROW, '2025-10-22,Lunch,"Soup,120,3', SECOND_ROW);
  expect(() => parseHistoryCsv(text)).toThrow(
    expect.objectContaining({ code: 'invalidQuotes', line: 3 }),
  );
});

test('quotes and semicolons in a Libra note are ordinary text', () => {
  const rows = joinLines('2025-10-21;91;91;;;;;"rest day; tired', '2025-10-22;90;91;;;;;');
  expect(parseHistoryCsv(CSV_FIXTURES.libra6 + rows).weights).toHaveLength(3);
});

test('a header without rows gives an empty result', () => {
  expect(parseHistoryCsv('Date,Weight')).toEqual({
    entries: [],
    weights: [],
    dateRange: null,
    skippedRows: [],
  });
});

test('a blank file has an error of its own', () => {
  expect(() => parseHistoryCsv('\ufeff \r\n')).toThrow(
    expect.objectContaining({ code: 'emptyFile' }),
  );
});
