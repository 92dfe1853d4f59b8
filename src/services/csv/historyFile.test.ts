import { strToU8, zipSync } from 'fflate';
import { buildZip, CSV_FIXTURES, joinLines } from '../../../test/csvFixtures';
import { MAX_IMPORT_BYTES } from '../backup/fileContent';
import { readHistoryFile } from './historyFile';

function readBytes(bytes: Uint8Array) {
  return readHistoryFile({ name: 'export', bytes }, { weightUnit: 'lb' });
}

test('an archive gives the entries and weights of all its files', () => {
  const history = readBytes(
    buildZip({
      'Export/Nutrition.csv': CSV_FIXTURES.myFitnessPalMeals,
      'Export/Measurements.CSV': CSV_FIXTURES.myFitnessPalWeights,
    }),
  );
  expect(history).toMatchObject({
    entries: [{ kcal: 643 }, { kcal: 205 }],
    weights: [{ date: '2025-10-20' }, { date: '2025-10-27' }],
    dateRange: { startDate: '2025-10-20', endDate: '2025-10-27' },
  });
});

test('the unrelated files of an archive give no entry and no weight', () => {
  const history = readBytes(
    buildZip({
      'weight.csv': CSV_FIXTURES.withings,
      'height.csv': joinLines('Date,"Height (cm)"', '2025-10-01,181'),
      'aggregates_calories_earned.csv': joinLines('date,value', '2025-10-02,310'),
      'workouts.csv': joinLines('Date,Exercise,Calories,Sets,Weight', '2025-10-03,Squat,90,3,135'),
      'exercise-logs.csv': joinLines(
        'Date,Name,Icon,Type,Quantity,Units,Calories,Deleted',
        '10/04/2025,Hiking,Hiking,Exercise,90,minutes,540,0',
      ),
      'notes.csv': '',
      'README.txt': CSV_FIXTURES.myFitnessPalWeights,
      '__MACOSX/._weight.csv': CSV_FIXTURES.myFitnessPalWeights,
    }),
  );
  expect(history).toMatchObject({ entries: [], weights: [{ date: '2025-10-21' }] });
});

test('a row that two files of an archive share counts once', () => {
  const diary = CSV_FIXTURES.cronometerServings;
  expect(readBytes(buildZip({ 'a.csv': diary, 'b.csv': diary })).entries).toHaveLength(2);
});

test('a skipped row names its file in the archive', () => {
  const archive = buildZip({ 'Export/food-logs.csv': CSV_FIXTURES.loseItFoods });
  expect(readBytes(archive).skippedRows).toEqual([
    { fileName: 'food-logs.csv', line: 3, reason: 'deleted' },
  ]);
});

test('the total unzipped size is checked before any file is inflated', () => {
  const content = new Uint8Array(MAX_IMPORT_BYTES / 2 + 1);
  const archive = zipSync({ 'a.csv': content, 'b.csv': content }, { level: 1 });
  // Inflating the overwritten stream would fail with another error.
  const firstStreamOffset = 30 + 'a.csv'.length;
  archive.fill(0xff, firstStreamOffset, firstStreamOffset + 8);

  expect(() => readBytes(archive)).toThrow(expect.objectContaining({ code: 'fileTooLarge' }));
});

test.each([
  ['an .xlsx workbook', 'spreadsheetFile', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['an .ods workbook', 'spreadsheetFile', buildZip({ mimetype: '', 'content.xml': '<office/>' })],
  ['an .xls workbook', 'spreadsheetFile', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
  [
    'a cut-off archive',
    'damagedArchive',
    buildZip({ 'a.csv': CSV_FIXTURES.withings }).slice(0, 60),
  ],
  ['an archive without a history', 'unknownLayout', buildZip({ 'steps.csv': 'date,value' })],
  ['a letter', 'unknownLayout', strToU8('Dear diary,\ntoday I ate well.')],
  ['a Windows-1252 file', 'notUtf8', Buffer.from('Datum;Körpergewicht', 'latin1')],
  ['a UTF-16 file', 'notUtf8', Buffer.from('\ufeffDate\tWeight', 'utf16le')],
])('%s is rejected as %s', (_description, code, bytes) => {
  expect(() => readBytes(bytes)).toThrow(expect.objectContaining({ code }));
});
