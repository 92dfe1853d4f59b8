import Constants from 'expo-constants';
import { createOpenFoodFactsClient } from '../openFoodFacts/client';
import type { FoodLookup } from '../openFoodFacts/FoodLookup';

/** Open Food Facts asks for `AppName/Version (ContactEmail)`. */
function buildUserAgent(): string {
  const product = `Tarebook/${Constants.expoConfig?.version}`;
  const contact = Constants.expoConfig?.extra?.contactEmail;
  return contact ? `${product} (${contact})` : product;
}

export function createDeviceFoodLookup(): FoodLookup {
  return createOpenFoodFactsClient({
    productOrigin: 'https://world.openfoodfacts.org',
    searchOrigin: 'https://search.openfoodfacts.org',
    userAgent: buildUserAgent(),
  });
}
