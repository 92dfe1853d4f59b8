import { targetSetSchema } from '../domain/schemas';
import type { TargetSet } from '../domain/types';
import type { Database, TargetSetRow } from './tables';
import { upsertRows } from './upsertRows';

export function toTargetSetRow(targetSet: TargetSet): TargetSetRow {
  return { ...targetSet, targetsKcal: JSON.stringify(targetSet.targetsKcal) };
}

/** Oldest first. */
export async function listTargetSets(database: Database): Promise<TargetSet[]> {
  const rows = await database
    .selectFrom('targetSets')
    .selectAll()
    .orderBy('effectiveFrom')
    .execute();
  return rows.map((row) => ({ ...row, targetsKcal: JSON.parse(row.targetsKcal) }));
}

export async function upsertTargetSets(
  database: Database,
  targetSets: readonly TargetSet[],
): Promise<void> {
  const rows = targetSets.map((targetSet) => toTargetSetRow(targetSetSchema.parse(targetSet)));
  await upsertRows(database, 'targetSets', 'effectiveFrom', rows);
}
