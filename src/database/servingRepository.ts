import { groupByKey } from '../domain/collections';
import { servingCountSchema, servingSchema } from '../domain/schemas';
import type { Serving } from '../domain/types';
import type { Database, ServingRow } from './tables';
import { runInTransaction } from './transaction';
import { upsertRows } from './upsertRows';
import { buildValueList } from './valueList';

export function toServingRow(serving: Serving, position: number): ServingRow {
  return { ...serving, isDefault: Number(serving.isDefault), position };
}

function fromServingRow({ id, foodId, label, amount, isDefault }: ServingRow): Serving {
  return { id, foodId, label, amount, isDefault: Boolean(isDefault) };
}

export async function listServingsByFoodId(
  database: Database,
  foodIds: readonly string[],
): Promise<Map<string, Serving[]>> {
  const rows = await database
    .selectFrom('servings')
    .selectAll()
    .where('foodId', 'in', buildValueList(foodIds))
    .orderBy('foodId')
    .orderBy('position')
    .execute();
  return groupByKey(rows.map(fromServingRow), (serving) => serving.foodId);
}

/** Servings that keep their id stay linked to their entries; the others leave `servingId` null. */
export function replaceServings(
  database: Database,
  foodId: string,
  servings: readonly Serving[],
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    servingCountSchema.parse(servings.length);
    const rows = servings.map((serving, index) =>
      toServingRow(servingSchema.parse(serving), index),
    );
    await transaction
      .deleteFrom('servings')
      .where('foodId', '=', foodId)
      .where('id', 'not in', buildValueList(rows.map((row) => row.id)))
      .execute();
    await upsertRows(transaction, 'servings', 'id', rows);
  });
}

export async function deleteServings(
  database: Database,
  servingIds: readonly string[],
): Promise<void> {
  await database.deleteFrom('servings').where('id', 'in', buildValueList(servingIds)).execute();
}
