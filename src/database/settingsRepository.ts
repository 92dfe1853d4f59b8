import { settingsSchema } from '../domain/schemas';
import { INITIAL_SETTINGS } from '../domain/settings';
import type { Settings } from '../domain/types';
import type { Database } from './tables';
import { runInTransaction } from './transaction';
import { upsertRows } from './upsertRows';

const SETTINGS_ROW_ID = 1;

export async function readSettings(database: Database): Promise<Settings> {
  const row = await database.selectFrom('settings').selectAll().executeTakeFirst();
  if (!row) return INITIAL_SETTINGS;
  const { id, onlineLookup, ...columns } = row;
  return { ...columns, onlineLookup: Boolean(onlineLookup) };
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const settings = settingsSchema.parse({ ...(await readSettings(transaction)), ...changes });
    const row = { ...settings, id: SETTINGS_ROW_ID, onlineLookup: Number(settings.onlineLookup) };
    await upsertRows(transaction, 'settings', 'id', [row]);
  });
}
