import { generateJournal } from '../../../test/largeJournal';
import { parseExportFile, parseExportFileWithProgress } from './exportFile';

const CREATED_AT = '2026-05-01T07:00:00.000Z';
const EXPORTED_AT = '2026-06-01T10:00:00.000Z';

/** Holds no optional field except the entry's references. */
function buildMinimalFile() {
  return {
    app: 'tarebook',
    schemaVersion: 1,
    exportedAt: EXPORTED_AT,
    foods: [
      {
        id: 'f1',
        source: 'own',
        name: 'Rye bread',
        baseUnit: 'g',
        kcal100: 250,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
        deleted: false,
      },
    ],
    servings: [{ id: 's1', foodId: 'f1', label: 'slice', amount: 40, isDefault: true }],
    entries: [
      {
        id: 'e1',
        date: '2026-05-01',
        meal: 'breakfast',
        kind: 'food',
        foodId: 'f1',
        servingId: 's1',
        quantity: 2,
        kcal: 200,
        createdAt: CREATED_AT,
      },
    ],
    weights: [{ id: 'w1', date: '2026-05-01', weightKg: 74.8 }],
    settings: {
      targetsKcal: [2000, 1500, 0, 0, 0, 0, 0],
      unitSystem: 'metric',
      theme: 'system',
      language: 'de',
      onlineLookup: true,
    },
  };
}

type MinimalFile = ReturnType<typeof buildMinimalFile>;

function parseEditedFile(editFile: (file: MinimalFile) => unknown = () => undefined) {
  const file = buildMinimalFile();
  editFile(file);
  return parseExportFile(JSON.stringify(file));
}

function matchImportError(fields: object) {
  return expect.objectContaining({ name: 'ImportError', ...fields });
}

test('an entry without snapshot fields takes them from its food and serving', () => {
  expect(parseEditedFile().entries).toMatchObject([
    { label: 'Rye bread', servingLabel: 'slice', servingAmount: 40, baseUnit: 'g', sugar: null },
  ]);
});

test('an entry without updatedAt uses its createdAt', () => {
  expect(parseEditedFile().entries[0].updatedAt).toBe(CREATED_AT);
});

test('a weight without timestamps uses exportedAt', () => {
  expect(parseEditedFile().weights[0].updatedAt).toBe(EXPORTED_AT);
});

test('without a target history, the targets in the settings become one target set', () => {
  const { targetSets } = parseEditedFile((file) => Object.assign(file.settings, { fatTarget: 60 }));
  expect(targetSets).toEqual([
    {
      effectiveFrom: '2026-06-01',
      targetsKcal: [2000, 1500, 0, 0, 0, 0, 0],
      proteinTarget: null,
      carbsTarget: null,
      fatTarget: 60,
      updatedAt: EXPORTED_AT,
    },
  ]);
});

test('settings without any target create no target set', () => {
  expect(parseEditedFile((file) => file.settings.targetsKcal.fill(0)).targetSets).toEqual([]);
});

test.each(['2026-05-01T09:00:00+02:00', '2026-05-01T07:00:00Z', '2026-05-01T07:00:00.000000Z'])(
  'the timestamp %s is stored in UTC with milliseconds',
  (updatedAt) => {
    const { foods } = parseEditedFile((file) => Object.assign(file.foods[0], { updatedAt }));
    expect(foods[0].updatedAt).toBe('2026-05-01T07:00:00.000Z');
  },
);

function serializeWithObjects(mapObject: (value: object) => object) {
  return JSON.stringify(buildMinimalFile(), (_key, value) =>
    value?.constructor === Object ? mapObject(value) : value,
  );
}

const NULL_FIELDS = {
  brand: null,
  externalCode: null,
  salt100: null,
  isFavorite: null,
  recipe: null,
  label: null,
  protein: null,
  updatedAt: null,
  heightCm: null,
  fatTarget: null,
  targetSets: null,
};

test.each([
  ['a byte order mark', `\uFEFF${JSON.stringify(buildMinimalFile())}`],
  ['CRLF', JSON.stringify(buildMinimalFile(), null, 2).replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    serializeWithObjects((value) => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown keys', serializeWithObjects((value) => ({ ...value, note: 'ignored' }))],
  ['null for absent fields', serializeWithObjects((value) => ({ ...NULL_FIELDS, ...value }))],
])('a file with %s gives the same result', (_variant, text) => {
  expect(parseExportFile(text)).toEqual(parseEditedFile());
});

test.each([
  ['', 'invalidJson'],
  ['{"app": "tarebook", "foods": [', 'invalidJson'],
  ['null', 'otherApp'],
  ['[]', 'otherApp'],
  ['{"app": "other", "schemaVersion": 1}', 'otherApp'],
  ['{"app": "tarebook", "schemaVersion": 2}', 'newerVersion'],
  ['{"app": "tarebook", "schemaVersion": 0}', 'invalidValue'],
  ['{"app": "tarebook", "schemaVersion": 1}', 'missingValue'],
])('%j is rejected as %s', (text, code) => {
  expect(() => parseExportFile(text)).toThrow(matchImportError({ code }));
});

test.each([
  ['entries', 'meal', 'brunch', 'invalidValue'],
  ['entries', 'date', '2026-02-30', 'invalidValue'],
  ['entries', 'date', '1899-12-31', 'invalidValue'],
  ['entries', 'quantity', 0, 'invalidValue'],
  ['entries', 'kcal', '200', 'invalidValue'],
  ['entries', 'kcal', undefined, 'missingValue'],
  ['entries', 'createdAt', 'yesterday', 'invalidValue'],
  ['entries', 'createdAt', '9999-12-31T23:00:00-05:00', 'invalidValue'],
  ['entries', 'foodId', 'f2', 'brokenReference'],
  ['entries', 'servingId', 's2', 'brokenReference'],
  ['servings', 'foodId', 'f2', 'brokenReference'],
  ['foods', 'kcal100', 901, 'invalidValue'],
  ['foods', 'name', '', 'missingValue'],
  ['foods', 'name', '\0bread', 'invalidValue'],
  ['foods', 'externalCode', 'abc', 'invalidValue'],
  ['weights', 'weightKg', 19.9, 'invalidValue'],
])('%s[0].%s = %j is rejected as %s', (list, field, value, code) => {
  expect(() => parseEditedFile((file) => Object.assign(file[list][0], { [field]: value }))).toThrow(
    matchImportError({ code, path: `${list}[0].${field}` }),
  );
});

test('a name above the length limit is rejected, and abbreviated in the error', () => {
  expect(() =>
    parseEditedFile((file) => Object.assign(file.foods[0], { name: 'x'.repeat(201) })),
  ).toThrow(matchImportError({ path: 'foods[0].name', value: `${'x'.repeat(40)}…` }));
});

test('macros above 100 g per 100 g are rejected', () => {
  const macros = { protein100: 60, fat100: 41 };
  expect(() => parseEditedFile((file) => Object.assign(file.foods[0], macros))).toThrow(
    matchImportError({ code: 'invalidMacroSum', path: 'foods[0]' }),
  );
});

test.each(['foods', 'servings', 'entries', 'weights'])(
  'a duplicate id in %s is rejected',
  (list) => {
    expect(() => parseEditedFile((file) => file[list].push(file[list][0]))).toThrow(
      matchImportError({ code: 'duplicateValue', path: `${list}[1].id` }),
    );
  },
);

test('two weights on one date are rejected', () => {
  expect(() =>
    parseEditedFile((file) => file.weights.push({ ...file.weights[0], id: 'w2' })),
  ).toThrow(matchImportError({ code: 'duplicateValue', path: 'weights[1].date' }));
});

test('two own foods with one barcode in different spellings are rejected', () => {
  const addFoods = ({ foods }: MinimalFile) =>
    foods.push(
      { ...foods[0], id: 'f2', externalCode: '042563008123' },
      { ...foods[0], id: 'f3', externalCode: '0042563008123' },
    );
  expect(() => parseEditedFile(addFoods)).toThrow(
    matchImportError({ code: 'duplicateValue', path: 'foods[2].externalCode' }),
  );
});

test('a food with more servings than the form allows is rejected', () => {
  const addServings = ({ servings }: MinimalFile) =>
    servings.push(
      ...Array.from({ length: 30 }, (_, index) => ({ ...servings[0], id: `${index}` })),
    );
  expect(() => parseEditedFile(addServings)).toThrow(
    matchImportError({ code: 'tooManyServings', value: 'Rye bread' }),
  );
});

test('validation reports its progress after every 500 rows', async () => {
  const onProgress = jest.fn();
  await parseExportFileWithProgress(JSON.stringify(generateJournal(60)), onProgress);
  expect(onProgress.mock.calls).toEqual([[500 / 1211], [1000 / 1211]]);
});
