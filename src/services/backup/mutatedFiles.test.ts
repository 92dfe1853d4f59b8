import { randomLcg } from 'd3-random';
import * as fc from 'fast-check';
import {
  buildExportFile,
  buildSampleData,
  readAllTables,
  readExportText,
} from '../../../test/backupFixtures';
import { journalArbitrary } from '../../../test/journalArbitrary';
import { pickItem } from '../../../test/largeJournalFoods';
import { createSeededStore } from '../../../test/seedData';
import { importBackup } from './backupImport';
import { parseExportFile } from './exportFile';
import { ImportError } from './ImportError';

const FILE_COUNT = 2_000;
const REPLACEMENTS = [
  null,
  true,
  -1,
  0,
  2,
  0.5,
  1e308,
  '',
  'a',
  '\0',
  '\ud800',
  'x'.repeat(300),
  '2027-02-30',
  '2027-01-12',
  '0000-01-01T00:00:00+14:00',
  [],
  {},
];

const random = randomLcg(0.5);

function pickIndex(text: string) {
  return Math.floor(random() * text.length);
}

/** Applies `editProperty` to one property or array item, at any depth. */
function mutateProperty(text: string, editProperty: (parent: object, key: string) => unknown) {
  const properties: [object, string][] = [];
  const json = JSON.parse(text, function collectProperty(key, value) {
    if (key !== '') properties.push([this, key]);
    return value;
  });
  editProperty(...pickItem(properties, random));
  return JSON.stringify(json);
}

function replaceCharacter(text: string) {
  const index = pickIndex(text);
  return text.slice(0, index) + pickItem([...'09-e",:}]\\ '], random) + text.slice(index + 1);
}

function duplicateRow(text: string) {
  const json = JSON.parse(text);
  const rows = json[pickItem(['foods', 'servings', 'entries', 'weights', 'targetSets'], random)];
  rows.push({ ...pickItem(rows, random), ...pickItem([{}, { id: 'copy' }], random) });
  return JSON.stringify(json);
}

const MUTATIONS = [
  (text: string) => text.slice(0, pickIndex(text)),
  (text: string) => mutateProperty(text, Reflect.deleteProperty),
  (text: string) =>
    mutateProperty(text, (parent, key) => Reflect.set(parent, key, pickItem(REPLACEMENTS, random))),
  replaceCharacter,
  duplicateRow,
];

test('each of 2,000 mutated files imports validly, or fails by name and changes nothing', async () => {
  const store = await createSeededStore(buildSampleData());
  const outcomes = new Set<string>();

  for (const data of fc.sample(journalArbitrary, { seed: 5, numRuns: FILE_COUNT })) {
    const text = pickItem(MUTATIONS, random)(JSON.stringify(buildExportFile(data)));
    const initialTables = await readAllTables(store.connection);
    try {
      await importBackup(store, parseExportFile(text), pickItem(['merge', 'replace'], random));
      outcomes.add('imported');
    } catch (error) {
      expect(error).toBeInstanceOf(ImportError);
      expect(await readAllTables(store.connection)).toEqual(initialTables);
      outcomes.add(error.code);
    }
    const exportText = await readExportText(store);
    expect(() => parseExportFile(exportText)).not.toThrow();
  }

  // `writeFailed` would mean that validation accepted a file that SQLite rejects.
  expect(outcomes).not.toContain('writeFailed');
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'imported',
      'invalidJson',
      'missingValue',
      'invalidValue',
      'duplicateValue',
      'brokenReference',
    ]),
  );
});
