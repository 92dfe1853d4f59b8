import { deleteEntries, upsertEntries } from '../../database/entryRepository';
import { createFoodSnapshot } from '../../domain/entries';
import type {
  EntryDraft,
  FoodWithServings,
  JournalEntry,
  MealSlot,
  Portion,
} from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';
import { ensureFoodStored } from './foodWrites';

export interface FoodPortion {
  food: FoodWithServings;
  portion: Portion;
}

/** Stores each draft under a new id, all or none. */
export async function addEntries(
  store: Store,
  drafts: readonly EntryDraft[],
): Promise<JournalEntry[]> {
  const nowMs = store.clock.getNow().getTime();
  const entries = drafts.map((draft, index) => {
    // Distinct timestamps keep the order of `drafts` through an undo, an export and a merge.
    const createdAt = new Date(nowMs + index).toISOString();
    return { ...draft, id: store.generateId(), createdAt, updatedAt: createdAt };
  });
  await upsertEntries(store.database, entries);
  return entries;
}

/** Logs each item to `slot`, and stores the foods that are used for the first time. */
export function logFoods(
  store: Store,
  { items, slot }: { items: readonly FoodPortion[]; slot: MealSlot },
): Promise<JournalEntry[]> {
  return runStoreTransaction(store, async (transactionStore) => {
    for (const { food } of items) await ensureFoodStored(transactionStore, food);
    const drafts = items.map(({ food, portion }) => ({
      ...createFoodSnapshot(food, portion),
      ...slot,
    }));
    return addEntries(transactionStore, drafts);
  });
}

/** Stores `entries` under their own ids. It updates existing entries and restores deleted ones. */
export function saveEntries(store: Store, entries: readonly JournalEntry[]): Promise<void> {
  const updatedAt = store.clock.getNow().toISOString();
  const updatedEntries = entries.map((entry) => ({ ...entry, updatedAt }));
  return upsertEntries(store.database, updatedEntries);
}

export function removeEntries(store: Store, entries: readonly JournalEntry[]): Promise<void> {
  const entryIds = entries.map((entry) => entry.id);
  return deleteEntries(store.database, entryIds);
}
