import { groupByKey } from '../../domain/collections';
import { servingCountSchema } from '../../domain/schemas';
import type { Food, JournalEntry, Serving } from '../../domain/types';
import type { ExportFile } from './exportFormat';
import { ImportError } from './ImportError';
import { getUniqueBarcode, indexById } from './records';

/** `values` holds the `field` of each row of the list. Null values are exempt. */
function assertUnique(listName: string, field: string, values: readonly (string | null)[]): void {
  const seenValues = new Set<string>();
  values.forEach((value, index) => {
    if (value === null) return;
    if (seenValues.has(value)) {
      throw new ImportError('duplicateValue', { path: `${listName}[${index}].${field}`, value });
    }
    seenValues.add(value);
  });
}

function assertUniqueKeys(file: ExportFile): void {
  for (const listName of ['foods', 'servings', 'entries', 'weights'] as const) {
    const ids = file[listName].map((row) => row.id);
    assertUnique(listName, 'id', ids);
  }
  const weightDates = file.weights.map((weight) => weight.date);
  const targetDates = file.targetSets.map((targetSet) => targetSet.effectiveFrom);
  assertUnique('foods', 'externalCode', file.foods.map(getUniqueBarcode));
  assertUnique('weights', 'date', weightDates);
  assertUnique('targetSets', 'effectiveFrom', targetDates);
}

function assertValidServings(servings: readonly Serving[], foodsById: Map<string, Food>): void {
  servings.forEach(({ foodId }, index) => {
    if (!foodsById.has(foodId)) {
      throw new ImportError('brokenReference', {
        path: `servings[${index}].foodId`,
        value: foodId,
      });
    }
  });
  for (const [foodId, foodServings] of groupByKey(servings, (serving) => serving.foodId)) {
    if (!servingCountSchema.safeParse(foodServings.length).success) {
      throw new ImportError('tooManyServings', { value: foodsById.get(foodId)?.name });
    }
  }
}

/** Takes the snapshot fields that the file omits from the entry's food and serving. */
function completeSnapshot(entry: JournalEntry, food: Food, serving?: Serving): JournalEntry {
  if (entry.label !== null && entry.baseUnit !== null && entry.servingAmount !== null) return entry;
  return {
    ...entry,
    label: entry.label ?? food.name,
    baseUnit: entry.baseUnit ?? food.baseUnit,
    servingLabel: entry.servingLabel ?? serving?.label ?? null,
    servingAmount: entry.servingAmount ?? serving?.amount ?? null,
  };
}

/** Checks the unique keys and references of `file`, and completes the snapshots of its entries. */
export function resolveRelations(file: ExportFile): ExportFile {
  assertUniqueKeys(file);
  const foodsById = indexById(file.foods);
  const servingsById = indexById(file.servings);
  assertValidServings(file.servings, foodsById);

  const entries = file.entries.map((entry, index) => {
    const { foodId, servingId } = entry;
    const food = foodId === null ? undefined : foodsById.get(foodId);
    const serving = servingId === null ? undefined : servingsById.get(servingId);
    if (foodId !== null && !food) {
      throw new ImportError('brokenReference', { path: `entries[${index}].foodId`, value: foodId });
    }
    if (servingId !== null && serving?.foodId !== foodId) {
      const path = `entries[${index}].servingId`;
      throw new ImportError('brokenReference', { path, value: servingId });
    }
    return food ? completeSnapshot(entry, food, serving) : entry;
  });
  return { ...file, entries };
}
