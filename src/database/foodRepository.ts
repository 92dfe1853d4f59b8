import { foodSchema } from '../domain/schemas';
import { buildSearchColumn } from '../domain/searchText';
import type { Food, FoodWithServings } from '../domain/types';
import { listServingsByFoodId, replaceServings } from './servingRepository';
import type { Database, FoodRow } from './tables';
import { runInTransaction } from './transaction';
import { upsertRows } from './upsertRows';
import { buildValueList } from './valueList';

export function toFoodRow(food: Food): FoodRow {
  return {
    ...food,
    isFavorite: Number(food.isFavorite),
    recipe: food.recipe && JSON.stringify(food.recipe),
    deleted: Number(food.deleted),
    searchText: buildSearchColumn(`${food.name}\n${food.brand ?? ''}`),
  };
}

function fromFoodRow({ searchText, ...row }: FoodRow): Food {
  return {
    ...row,
    isFavorite: Boolean(row.isFavorite),
    recipe: row.recipe === null ? null : JSON.parse(row.recipe),
    deleted: Boolean(row.deleted),
  };
}

export async function attachServings(
  database: Database,
  rows: FoodRow[],
): Promise<FoodWithServings[]> {
  if (rows.length === 0) return [];
  const foodIds = rows.map((row) => row.id);
  const servingsByFoodId = await listServingsByFoodId(database, foodIds);
  return rows.map((row) => ({ ...fromFoodRow(row), servings: servingsByFoodId.get(row.id) ?? [] }));
}

/** Includes soft-deleted foods. The order is unspecified. */
export async function listFoodsByIds(
  database: Database,
  foodIds: readonly string[],
): Promise<FoodWithServings[]> {
  const rows = await database
    .selectFrom('foods')
    .selectAll()
    .where('id', 'in', buildValueList(foodIds))
    .execute();
  return attachServings(database, rows);
}

/** Also finds a soft-deleted food. */
export async function findFoodById(
  database: Database,
  foodId: string,
): Promise<FoodWithServings | null> {
  const [food] = await listFoodsByIds(database, [foodId]);
  return food ?? null;
}

/** Prefers an own food to a cached one and skips deleted foods. `barcode` is in normal form. */
export async function findFoodByBarcode(
  database: Database,
  barcode: string,
): Promise<FoodWithServings | null> {
  const rows = await database
    .selectFrom('foods')
    .selectAll()
    .where('externalCode', '=', barcode)
    .where('deleted', '=', 0)
    .execute();
  const foods = await attachServings(database, rows);
  return foods.find((food) => food.source === 'own') ?? foods[0] ?? null;
}

/** Inserts or updates `food` together with its servings. */
export function upsertFood(database: Database, food: FoodWithServings): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await upsertRows(transaction, 'foods', 'id', [toFoodRow(foodSchema.parse(food))]);
    await replaceServings(transaction, food.id, food.servings);
  });
}

export async function isFoodLogged(database: Database, foodId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('entries')
    .select('foodId')
    .where('foodId', '=', foodId)
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Also deletes the food's servings. It fails if an entry refers to the food. */
export async function deleteFood(database: Database, foodId: string): Promise<void> {
  await database.deleteFrom('foods').where('id', '=', foodId).execute();
}

/** Includes soft-deleted foods. */
export async function listAllFoods(database: Database): Promise<Food[]> {
  const rows = await database.selectFrom('foods').selectAll().orderBy('id').execute();
  return rows.map(fromFoodRow);
}

export async function clearBarcodes(database: Database, foodIds: readonly string[]): Promise<void> {
  await database
    .updateTable('foods')
    .set('externalCode', null)
    .where('id', 'in', buildValueList(foodIds))
    .execute();
}
