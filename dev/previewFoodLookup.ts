import type { FoodLookup } from '../src/services/openFoodFacts/FoodLookup';
import { createFakeFoodLookup } from '../test/fakes/foodLookup';

const NORMAL_DELAY_MS = 400;
const SLOW_DELAY_MS = 6_000;

/** `scenario` is the URL's `lookup` parameter. */
export function createPreviewFoodLookup(scenario: string | null): FoodLookup {
  const lookup = createFakeFoodLookup();
  lookup.delayMs = scenario === 'slow' ? SLOW_DELAY_MS : NORMAL_DELAY_MS;
  if (scenario === 'offline') lookup.failure = 'unavailable';
  if (scenario === 'timeout') lookup.failure = 'timeout';
  return lookup;
}
