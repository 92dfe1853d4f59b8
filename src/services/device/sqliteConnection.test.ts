import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from './sqliteConnection';

const mockDatabase = { getAllAsync: jest.fn(async () => [{ id: 'a' }]), closeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('opens the database by its name', async () => {
  await openSqliteConnection('journal.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('journal.db');
});

test('binds the parameters and returns the rows', async () => {
  const connection = await openSqliteConnection('journal.db');

  expect(await connection.executeStatement('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

test('closes the database', async () => {
  await (await openSqliteConnection('journal.db')).closeConnection();
  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});
