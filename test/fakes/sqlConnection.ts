import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/database/SqlConnection';

export interface TestConnection extends SqlConnection {
  /** Every statement so far, including failed ones. */
  statements: { statement: string; parameters: SqlValue[] }[];
  /** While it returns true, the statement fails without running. */
  shouldFail: (statement: string) => boolean;
  /** Returns the content of the database file. It reopens the file, which resets pragmas. */
  readFileBytes(): Uint8Array;
}

/** Real SQLite in memory. Closing keeps the data, as closing a database file does. */
export async function createTestConnection(): Promise<TestConnection> {
  const database = new (await initSqlJs()).Database();
  const connection: TestConnection = {
    statements: [],
    shouldFail: () => false,
    async executeStatement<Row>(statement: string, parameters: SqlValue[]) {
      connection.statements.push({ statement, parameters });
      if (connection.shouldFail(statement)) throw new Error('Injected disk I/O error');
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
    readFileBytes: () => database.export(),
    closeConnection: async () => undefined,
  };
  return connection;
}

export function isWriteStatement(statement: string) {
  return /^(insert|update|delete)/i.test(statement);
}

/** Makes one statement fail: the one at `statementIndex`, counted from the next statement. */
export function failStatementAt(connection: TestConnection, statementIndex: number) {
  let currentIndex = 0;
  connection.shouldFail = () => currentIndex++ === statementIndex;
}
