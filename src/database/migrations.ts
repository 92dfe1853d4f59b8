/** The statements that take the schema from one version to the next. */
export type Migration = readonly string[];

const INITIAL_SCHEMA: Migration = [
  `CREATE TABLE foods (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL,
    externalCode TEXT,
    name TEXT NOT NULL,
    brand TEXT,
    baseUnit TEXT NOT NULL,
    kcal100 REAL,
    protein100 REAL,
    carbs100 REAL,
    fat100 REAL,
    sugar100 REAL,
    fiber100 REAL,
    salt100 REAL,
    isFavorite INTEGER NOT NULL,
    recipe TEXT,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  )`,
  'CREATE INDEX foodsByBarcode ON foods (externalCode)',
  'CREATE INDEX foodsBySearchText ON foods (searchText)',
  'CREATE INDEX foodsBySource ON foods (source, searchText)',
  'CREATE INDEX recipeFoods ON foods (searchText) WHERE recipe IS NOT NULL',
  'CREATE INDEX favoriteFoods ON foods (searchText) WHERE isFavorite = 1',
  `CREATE UNIQUE INDEX uniqueOwnBarcode ON foods (externalCode)
    WHERE source = 'own' AND deleted = 0`,

  `CREATE TABLE servings (
    id TEXT PRIMARY KEY NOT NULL,
    foodId TEXT NOT NULL REFERENCES foods (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    amount REAL NOT NULL,
    isDefault INTEGER NOT NULL,
    position INTEGER NOT NULL
  )`,
  'CREATE INDEX servingsByFood ON servings (foodId, position)',

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    kind TEXT NOT NULL,
    foodId TEXT REFERENCES foods (id),
    servingId TEXT REFERENCES servings (id) ON DELETE SET NULL,
    quantity REAL NOT NULL,
    label TEXT,
    servingLabel TEXT,
    servingAmount REAL,
    baseUnit TEXT,
    kcal REAL NOT NULL,
    protein REAL,
    carbs REAL,
    fat REAL,
    sugar REAL,
    fiber REAL,
    salt REAL,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  'CREATE INDEX entriesByDate ON entries (date, createdAt)',
  'CREATE INDEX entriesByFood ON entries (foodId, createdAt)',
  'CREATE INDEX entriesByServing ON entries (servingId)',

  `CREATE TABLE weights (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL UNIQUE,
    weightKg REAL NOT NULL,
    updatedAt TEXT NOT NULL
  )`,

  `CREATE TABLE targetSets (
    effectiveFrom TEXT PRIMARY KEY NOT NULL,
    targetsKcal TEXT NOT NULL,
    proteinTarget REAL,
    carbsTarget REAL,
    fatTarget REAL,
    updatedAt TEXT NOT NULL
  )`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unitSystem TEXT NOT NULL,
    heightCm REAL,
    goalWeightKg REAL,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    onlineLookup INTEGER NOT NULL
  )`,

  `CREATE TABLE backupStatus (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastExportDate TEXT,
    lastImportDate TEXT,
    isImportUndone INTEGER NOT NULL
  )`,

  // The state that "Undo last import" restores. A migration of a table must also migrate its copy.
  'CREATE TABLE foodsUndo AS SELECT * FROM foods',
  'CREATE TABLE servingsUndo AS SELECT * FROM servings',
  'CREATE TABLE entriesUndo AS SELECT * FROM entries',
  'CREATE TABLE weightsUndo AS SELECT * FROM weights',
  'CREATE TABLE targetSetsUndo AS SELECT * FROM targetSets',
  'CREATE TABLE settingsUndo AS SELECT * FROM settings',
];

/** Index n migrates version n to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];
