import type * as KyselyModule from 'kysely';

// Kysely's ES module build contains a dynamic import(), which the Hermes compiler rejects.
// require() selects its CommonJS build.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const kysely: typeof KyselyModule = require('kysely');

export const { sql } = kysely;
