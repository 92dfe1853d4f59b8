import { generateJournal, JOURNAL_DAY_COUNTS } from '../../../test/largeJournal';
import { parseExportFile } from './exportFile';
import { serializeExportFile } from './exportSerializer';

const file = generateJournal(JOURNAL_DAY_COUNTS.month);
const fileBytes = Buffer.byteLength(JSON.stringify(file));

test('a file of exactly the limit stays whole', () => {
  expect(serializeExportFile(file, fileBytes)).toHaveLength(1);
});

test('the limit counts bytes, not characters', () => {
  expect(serializeExportFile(file, fileBytes - 1)).toHaveLength(2);
});

test('every part is within the limit', () => {
  const sizes = serializeExportFile(file, 60_000).map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(60_000);
});

test('the parts are valid export files that together hold every entry', () => {
  const parts = serializeExportFile(file, 60_000).map(parseExportFile);
  expect(parts.flatMap((part) => part.entries)).toEqual(file.entries);
});

test('a file whose foods alone exceed the limit stays whole', () => {
  expect(serializeExportFile(file, 1_000)).toHaveLength(1);
});
