import type { SqlConnection } from '../src/database/SqlConnection';

const FAILING_STATEMENT_PATTERNS: Record<string, RegExp> = {
  unreadable: /^/,
  full: /^(insert|update)/i,
};

/** Makes the statements of the fault named `faultName` fail, to show the error states. */
export function injectDatabaseFault(
  connection: SqlConnection,
  faultName: string | null,
): SqlConnection {
  const pattern = FAILING_STATEMENT_PATTERNS[faultName ?? ''];
  return {
    ...connection,
    async executeStatement(statement, parameters) {
      if (pattern?.test(statement)) throw new Error(`Simulated database fault: ${faultName}`);
      return connection.executeStatement(statement, parameters);
    },
  };
}
