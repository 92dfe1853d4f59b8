import { groupByKey } from '../../domain/collections';
import type { ProductHit, ProductPage } from './FoodLookup';

/** Keeps the first hit of each barcode: the index lists some with and without leading zeros. */
export function listUniqueHits(pages: readonly ProductPage[]): ProductHit[] {
  const hits = pages.flatMap((page) => page.hits);
  const hitsByBarcode = groupByKey(hits, (hit) => hit.barcode);
  return [...hitsByBarcode.values()].flatMap((duplicates) => duplicates.slice(0, 1));
}
