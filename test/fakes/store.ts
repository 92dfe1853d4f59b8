import { openDatabase } from '../../src/database/openDatabase';
import type { Store } from '../../src/services/Store';
import { TEST_NOW } from '../builders';
import { createTestConnection, type TestConnection } from './sqlConnection';

export interface TestStore extends Store {
  connection: TestConnection;
}

let idCount = 0;

export function generateTestId() {
  return `id-${++idCount}`;
}

/** A migrated, empty database whose clock stands at `TEST_NOW`. */
export async function createTestStore(): Promise<TestStore> {
  const connection = await createTestConnection();
  return {
    connection,
    database: await openDatabase(connection),
    clock: { getNow: () => new Date(TEST_NOW) },
    generateId: generateTestId,
  };
}
