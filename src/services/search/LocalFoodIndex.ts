import type { FoodNameRow, FoodUsage } from '../../database/foodUsageRepository';
import type { Language } from '../../domain/types';
import { findCatalogItem } from '../catalog/catalog';
import { loadCatalogRecords } from '../catalog/catalogRecords';
import { toFoodDocument } from '../catalog/catalogSearch';
import { FoodIndex } from './FoodIndex';
import type { LiteralMatch, SearchHit } from './indexTypes';
import { processInSlices } from './processInSlices';
import { compareHits } from './ranking';

// Larger than the score difference between a complete name and a typed prefix.
const HISTORY_BONUS = 4;
const FREQUENCY_WEIGHT = 0.4;

const MAX_CACHED_QUERY_COUNT = 200;

/** Each list is sorted best first. */
export interface LocalHits {
  storedHits: SearchHit[];
  /** Built-in foods that were never used. */
  catalogHits: SearchHit[];
}

/** Searches own, cached and built-in foods, and ranks them by the user's history. */
export class LocalFoodIndex {
  private readonly index: FoodIndex;
  private readonly hitsByQuery = new Map<string, LocalHits>();
  private hasCatalog = false;
  private storedFoods = new Map<string, FoodNameRow>();
  private usageWeights = new Map<string, number>();

  constructor(readonly language: Language) {
    this.index = new FoodIndex(language);
  }

  /** `rows` holds every stored food. Only new and renamed ones are indexed again. */
  async updateFoods(rows: readonly FoodNameRow[], usage: readonly FoodUsage[]): Promise<void> {
    if (!this.hasCatalog) await this.indexCatalog();
    this.hasCatalog = true;
    await this.indexStoredFoods(rows);
    this.usageWeights = new Map(usage.map(({ foodId, weight }) => [foodId, weight]));
    this.hitsByQuery.clear();
  }

  /** Caches its results, because each keystroke in a phrase repeats the earlier foods' queries. */
  findHits(query: string): LocalHits {
    if (this.hitsByQuery.size >= MAX_CACHED_QUERY_COUNT) this.hitsByQuery.clear();
    const hits = this.hitsByQuery.get(query) ?? this.rankHits(this.index.listHits(query));
    this.hitsByQuery.set(query, hits);
    return hits;
  }

  listLiteralMatches(text: string): LiteralMatch[] {
    return this.index.listLiteralMatches(text);
  }

  private rankHits(hits: readonly SearchHit[]): LocalHits {
    const storedHits: SearchHit[] = [];
    const catalogHits: SearchHit[] = [];
    hits.forEach((hit) => {
      const storedFood = this.storedFoods.get(hit.foodId);
      if (storedFood) hit.score += this.getHistoryBonus(storedFood);
      (storedFood ? storedHits : catalogHits).push(hit);
    });
    return { storedHits: storedHits.sort(compareHits), catalogHits: catalogHits.sort(compareHits) };
  }

  private getHistoryBonus({ id, isFavorite }: FoodNameRow): number {
    const weight = (this.usageWeights.get(id) ?? 0) + isFavorite;
    return weight === 0 ? 0 : HISTORY_BONUS + FREQUENCY_WEIGHT * Math.log2(1 + weight);
  }

  /** Decodes each food inside a slice, because decoding all at once would block typing. */
  private indexCatalog(): Promise<void> {
    return processInSlices(Object.keys(loadCatalogRecords()), (foodId) => {
      const item = findCatalogItem(foodId, this.language);
      if (item) this.index.upsertFood(toFoodDocument(item));
    });
  }

  /** A stored built-in food keeps the catalog's document, whose name follows the language. */
  private async indexStoredFoods(rows: readonly FoodNameRow[]): Promise<void> {
    const currentFoods = new Map<string, FoodNameRow>();
    await processInSlices(rows, (row) => {
      currentFoods.set(row.id, row);
      const indexedRow = this.storedFoods.get(row.id);
      const isUnchanged = indexedRow?.name === row.name && indexedRow.brand === row.brand;
      if (isUnchanged || row.source === 'builtin') return;
      const name = row.brand === null ? row.name : `${row.name} (${row.brand})`;
      this.index.upsertFood({ foodId: row.id, names: [name], popularity: 0 });
    });
    for (const { id, source } of this.storedFoods.values()) {
      if (source !== 'builtin' && !currentFoods.has(id)) this.index.removeFood(id);
    }
    this.storedFoods = currentFoods;
  }
}
