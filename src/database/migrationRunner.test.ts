import { buildQuickEntry, TODAY } from '../../test/builders';
import {
  createTestConnection,
  failStatementAt,
  type TestConnection,
} from '../../test/fakes/sqlConnection';
import { createTestStore } from '../../test/fakes/store';
import { createSeededStore } from '../../test/seedData';
import { CONNECTION_PRAGMAS } from './dialect';
import { listEntriesByDate } from './entryRepository';
import { NewerDatabaseError, runMigrations } from './migrationRunner';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { JOURNAL_TABLES } from './tables';

const NEXT_MIGRATION = [
  'ALTER TABLE entries ADD COLUMN note TEXT',
  'UPDATE entries SET kcal = kcal + 1',
];

// BEGIN, reading the version, writing the version and COMMIT.
const RUNNER_STATEMENT_COUNT = 4;

function listIndexes(count: number) {
  return Array.from({ length: count }, (_, index) => index);
}

async function readSchema(connection: TestConnection) {
  const objects = await connection.executeStatement(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL',
    [],
  );
  const [{ user_version }] = await connection.executeStatement('PRAGMA user_version', []);
  return { version: user_version, statements: objects.map(({ sql }) => sql) };
}

test('a new database is at version 1', async () => {
  const { connection } = await createTestStore();
  expect((await readSchema(connection)).version).toBe(1);
});

test('the schema of a new database matches its snapshot', async () => {
  const { connection } = await createTestStore();
  expect((await readSchema(connection)).statements.join(';\n')).toMatchSnapshot();
});

test.each(JOURNAL_TABLES)('the undo table of %s has the same columns', async (tableName) => {
  const { connection } = await createTestStore();
  const statement = 'SELECT name FROM pragma_table_info(?)';
  expect(await connection.executeStatement(statement, [`${tableName}Undo`])).toEqual(
    await connection.executeStatement(statement, [tableName]),
  );
});

test('a pending migration runs once', async () => {
  const { database } = await createSeededStore({ entries: [buildQuickEntry({ kcal: 200 })] });
  await runMigrations(database, [...MIGRATIONS, NEXT_MIGRATION]);
  await runMigrations(database, [...MIGRATIONS, NEXT_MIGRATION]);

  expect(await listEntriesByDate(database, TODAY)).toMatchObject([{ kcal: 201 }]);
});

test('a database of a newer version is rejected', async () => {
  const { database } = await createTestStore();
  await expect(runMigrations(database, [])).rejects.toThrow(NewerDatabaseError);
});

test.each(listIndexes(NEXT_MIGRATION.length + RUNNER_STATEMENT_COUNT))(
  'a failure at statement %d of a migration leaves the schema and the data unchanged',
  async (statementIndex) => {
    const entries = [buildQuickEntry()];
    const { database, connection } = await createSeededStore({ entries });
    const schemaBefore = await readSchema(connection);
    failStatementAt(connection, statementIndex);

    await expect(runMigrations(database, [...MIGRATIONS, NEXT_MIGRATION])).rejects.toThrow(
      'Injected',
    );
    expect(await readSchema(connection)).toEqual(schemaBefore);
    expect(await listEntriesByDate(database, TODAY)).toEqual(entries);
  },
);

test.each(
  listIndexes(MIGRATIONS.flat().length + RUNNER_STATEMENT_COUNT + CONNECTION_PRAGMAS.length),
)(
  'a failure at statement %d of the first start leaves an empty database',
  async (statementIndex) => {
    const connection = await createTestConnection();
    failStatementAt(connection, statementIndex);

    await expect(openDatabase(connection)).rejects.toThrow('Injected');
    expect(await readSchema(connection)).toEqual({ version: 0, statements: [] });
  },
);
