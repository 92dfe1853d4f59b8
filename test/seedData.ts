import { upsertEntries } from '../src/database/entryRepository';
import { upsertFood } from '../src/database/foodRepository';
import { updateSettings } from '../src/database/settingsRepository';
import { upsertTargetSets } from '../src/database/targetSetRepository';
import { upsertWeights } from '../src/database/weightRepository';
import type {
  FoodWithServings,
  JournalEntry,
  Settings,
  TargetSet,
  WeightEntry,
} from '../src/domain/types';
import { createTestStore } from './fakes/store';

export interface SeedData {
  foods?: FoodWithServings[];
  entries?: JournalEntry[];
  weights?: WeightEntry[];
  targetSets?: TargetSet[];
  settings?: Partial<Settings>;
}

export async function createSeededStore(data: SeedData) {
  const store = await createTestStore();
  for (const food of data.foods ?? []) await upsertFood(store.database, food);
  await upsertEntries(store.database, data.entries ?? []);
  await upsertWeights(store.database, data.weights ?? []);
  await upsertTargetSets(store.database, data.targetSets ?? []);
  if (data.settings) await updateSettings(store.database, data.settings);
  return store;
}
