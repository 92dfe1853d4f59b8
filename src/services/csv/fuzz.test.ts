import * as fc from 'fast-check';
import { buildZip, CSV_FIXTURES } from '../../../test/csvFixtures';
import { entrySchema, weightSchema } from '../../domain/schemas';
import { ImportError } from '../backup/ImportError';
import { mapByOccurrence } from './entryKeys';
import type { History } from './history';
import { HistoryError } from './HistoryError';
import { readHistoryFile } from './historyFile';
import { parseHistoryCsv } from './historyParser';

const SEED = 20_251_020;
const TIMESTAMP = '2027-01-01T00:00:00.000Z';

const FRAGMENTS = [
  ...['"', '""', ',', ';', '\t', '\n', '\r', '\0', '\ufeff', '#', '-', '.', '/', "'=", '\ud83c'],
  ...['1e999', '1,000', '-0', '9'.repeat(30), 'x'.repeat(300), '__proto__', 'constructor'],
  ...['0000-01-01T00:00Z', '2199-12-31T23:59Z', '31/02/25', ' lb', ' kJ', '\nDate,Weight\n'],
];

const editArbitrary = fc.record({
  offset: fc.nat(),
  deletedCount: fc.nat(12),
  insertedText: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })),
});

const editedFixtureArbitrary = fc
  .tuple(fc.constantFrom(...Object.values(CSV_FIXTURES)), fc.array(editArbitrary, { maxLength: 5 }))
  .map(([fixture, edits]) =>
    edits.reduce((text, { offset, deletedCount, insertedText }) => {
      const index = offset % (text.length + 1);
      return text.slice(0, index) + insertedText + text.slice(index + deletedCount);
    }, fixture),
  );

const optionsArbitrary = fc.record({
  weightUnit: fc.constantFrom(undefined, 'kg', 'lb'),
  dateOrder: fc.constantFrom(undefined, 'dayFirst', 'monthFirst'),
});

function expectStorableHistory({ entries, weights }: History) {
  const recordFields = { id: 'id', createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  mapByOccurrence(entries).forEach((entry, key) => {
    const id = entry.mealTotalName === null ? recordFields.id : key;
    expect(entrySchema.safeParse({ ...entry, ...recordFields, id }).error).toBeUndefined();
  });
  for (const weight of weights) {
    expect(weightSchema.safeParse({ ...weight, ...recordFields }).error).toBeUndefined();
  }
  expect(new Set(weights.map(({ date }) => date)).size).toBe(weights.length);
}

function expectHistoryOrNamedError(readHistory: () => History) {
  try {
    expectStorableHistory(readHistory());
  } catch (error) {
    if (!(error instanceof HistoryError || error instanceof ImportError)) throw error;
  }
}

test('an edited file gives storable rows or a named error', () => {
  const property = fc.property(editedFixtureArbitrary, optionsArbitrary, (text, options) =>
    expectHistoryOrNamedError(() => parseHistoryCsv(text, options)),
  );
  fc.assert(property, { seed: SEED, numRuns: 3_000 });
});

test('random bytes give storable rows or a named error', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) =>
    expectHistoryOrNamedError(() => readHistoryFile({ name: 'random', bytes })),
  );
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('an archive with a changed byte gives storable rows or a named error', () => {
  const archive = buildZip({ 'a.csv': CSV_FIXTURES.loseItFoods, 'b.csv': CSV_FIXTURES.withings });
  const property = fc.property(fc.nat(archive.length - 1), fc.nat(255), (index, byte) =>
    expectHistoryOrNamedError(() =>
      readHistoryFile({ name: 'a.zip', bytes: archive.with(index, byte) }),
    ),
  );
  fc.assert(property, { seed: SEED, numRuns: 1_500 });
});
