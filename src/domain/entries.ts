import { isFoodIncomplete } from './foods';
import { buildNutrients, calculateEntryNutrients } from './nutrients';
import { getCurrentPortion, getEntryPortion } from './portions';
import type { EntrySnapshot, Food, FoodWithServings, Nutrients, Portion } from './types';

export function createFoodSnapshot(food: Food, portion: Portion): EntrySnapshot {
  if (isFoodIncomplete(food)) throw new Error(`Food ${food.id} cannot be logged: kcal100 is null`);
  return {
    kind: 'food',
    foodId: food.id,
    label: food.name,
    baseUnit: food.baseUnit,
    ...portion,
    ...calculateEntryNutrients(food, portion.servingAmount, portion.quantity),
  };
}

export function createQuickSnapshot(
  label: string | null,
  nutrients: Pick<Nutrients, 'kcal'> & Partial<Nutrients>,
): EntrySnapshot {
  return {
    kind: 'quick',
    foodId: null,
    label,
    baseUnit: null,
    servingId: null,
    servingLabel: null,
    servingAmount: null,
    quantity: 1,
    ...buildNutrients((nutrient) => nutrients[nutrient] ?? null),
  };
}

/** False if the entry's food is missing, deleted or incomplete, or its base unit has changed. */
export function canRecalculateEntry(
  entry: Pick<EntrySnapshot, 'baseUnit'>,
  food: FoodWithServings | null,
): food is FoodWithServings {
  return (
    food !== null && !food.deleted && !isFoodIncomplete(food) && food.baseUnit === entry.baseUnit
  );
}

/** Returns `entry` at another `portion`: from the current `food` if possible, else scaled. */
export function changeEntryPortion(
  entry: EntrySnapshot,
  food: FoodWithServings | null,
  portion: Portion,
): EntrySnapshot {
  if (canRecalculateEntry(entry, food)) return createFoodSnapshot(food, portion);
  const factor =
    (portion.servingAmount * portion.quantity) / ((entry.servingAmount ?? 1) * entry.quantity);
  const scaledNutrients = buildNutrients((nutrient) => {
    const value = entry[nutrient];
    return value === null ? null : value * factor;
  });
  return { ...entry, ...portion, ...scaledNutrients };
}

/** Returns the same amount of the current `food`, or `entry` itself if that is not possible. */
export function recalculateEntry(
  entry: EntrySnapshot,
  food: FoodWithServings | null,
): EntrySnapshot {
  const portion = getEntryPortion(entry);
  return portion && canRecalculateEntry(entry, food)
    ? createFoodSnapshot(food, getCurrentPortion(food, portion))
    : entry;
}
