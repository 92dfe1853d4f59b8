import { roundHalfUp } from './rounding';
import type { EntrySnapshot, FoodWithServings, Portion, Serving } from './types';

const AMOUNT_LABEL_PATTERN = /^\d+([.,]\d+)?\s?(g|ml)$/i;

export function createServingPortion(serving: Serving, quantity: number): Portion {
  return {
    servingId: serving.id,
    servingLabel: serving.label,
    servingAmount: serving.amount,
    quantity,
  };
}

export function createBaseUnitPortion(amount: number): Portion {
  return { servingId: null, servingLabel: null, servingAmount: 1, quantity: amount };
}

/** Returns the size of `portion` in base units. */
export function getPortionAmount(portion: Portion): number {
  return roundHalfUp(portion.servingAmount * portion.quantity, 8);
}

/** True for a serving label that only states an amount, such as "100 g". */
export function isAmountLabel(servingLabel: string): boolean {
  return AMOUNT_LABEL_PATTERN.test(servingLabel);
}

/** Null for an entry without an amount, such as a quick entry. */
export function getEntryPortion(entry: EntrySnapshot): Portion | null {
  const { servingId, servingLabel, servingAmount, quantity } = entry;
  return servingAmount === null ? null : { servingId, servingLabel, servingAmount, quantity };
}

/** One default serving, or 100 base units of a food without servings. */
export function getDefaultPortion(food: Pick<FoodWithServings, 'servings'>): Portion {
  const serving = food.servings.find(({ isDefault }) => isDefault) ?? food.servings[0];
  return serving ? createServingPortion(serving, 1) : createBaseUnitPortion(100);
}

/** Expresses `portion` in the food's current servings; a deleted serving becomes base units. */
export function getCurrentPortion(food: FoodWithServings, portion: Portion): Portion {
  const serving = food.servings.find(({ id }) => id === portion.servingId);
  return serving
    ? createServingPortion(serving, portion.quantity)
    : createBaseUnitPortion(getPortionAmount(portion));
}

/** Returns the amount of the food's `lastEntry`, else its default portion. */
export function getSuggestedPortion(
  food: FoodWithServings,
  lastEntry: EntrySnapshot | null,
): Portion {
  const lastPortion = lastEntry?.baseUnit === food.baseUnit ? getEntryPortion(lastEntry) : null;
  return lastPortion ? getCurrentPortion(food, lastPortion) : getDefaultPortion(food);
}
