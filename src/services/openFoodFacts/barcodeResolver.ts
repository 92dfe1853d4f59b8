import { findFoodByBarcode, findFoodById } from '../../database/foodRepository';
import type { Database } from '../../database/tables';
import type { FoodWithServings } from '../../domain/types';
import {
  LookupError,
  type FoodLookup,
  type LookupErrorReason,
  type LookupOptions,
} from './FoodLookup';

/** `disabled` means that online lookup is off. */
export type LookupFailure = LookupErrorReason | 'miss' | 'disabled';

export type BarcodeResolution =
  { status: 'found'; food: FoodWithServings } | { status: LookupFailure };

interface FoodSources {
  database: Database;
  /** Null while online lookup is off. */
  foodLookup: FoodLookup | null;
}

interface ResolveOptions extends LookupOptions {
  /** Called if the barcode is not stored and an online request starts. */
  onRequestStart(): void;
}

/** Tries own foods, then cached foods, then the online database. It stores nothing. */
export async function resolveBarcode(
  { database, foodLookup }: FoodSources,
  barcode: string,
  { onRequestStart, ...options }: ResolveOptions,
): Promise<BarcodeResolution> {
  const storedFood = await findFoodByBarcode(database, barcode);
  if (storedFood) return { status: 'found', food: storedFood };
  if (!foodLookup) return { status: 'disabled' };
  // A lookup that was cancelled during the database read sends no request.
  if (options.signal?.aborted) return { status: 'unavailable' };
  onRequestStart();
  try {
    const food = await foodLookup.findByBarcode(barcode, options);
    if (!food) return { status: 'miss' };
    // The user may have changed or cleared the barcode of the cached copy.
    const cachedFood = await findFoodById(database, food.id);
    return { status: 'found', food: cachedFood && !cachedFood.deleted ? cachedFood : food };
  } catch (error) {
    if (error instanceof LookupError) return { status: error.reason };
    throw error;
  }
}
