import { deleteWeights, findWeightByDate, upsertWeights } from '../../database/weightRepository';
import type { WeightEntry } from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';

export class DuplicateWeightDateError extends Error {
  constructor(readonly existingWeight: WeightEntry) {
    super(`Date ${existingWeight.date} belongs to weight ${existingWeight.id}`);
  }
}

/** Swapping the two lists gives the write that undoes it. */
export interface WeightReplacement {
  removedWeights: WeightEntry[];
  addedWeights: WeightEntry[];
}

export interface WeightDraft extends Pick<WeightEntry, 'date' | 'weightKg'> {
  /** The stored weight that the draft changes. Without it the draft is a new weight. */
  editedWeight?: WeightEntry;
  /** Allows the draft to take the date of another weight, which is deleted. */
  canReplace?: boolean;
}

export function replaceWeights(
  store: Store,
  { removedWeights, addedWeights }: WeightReplacement,
): Promise<void> {
  return runStoreTransaction(store, async ({ database, clock }) => {
    const updatedAt = clock.getNow().toISOString();
    const removedIds = removedWeights.map((weight) => weight.id);
    const updatedWeights = addedWeights.map((weight) => ({ ...weight, updatedAt }));
    await deleteWeights(database, removedIds);
    await upsertWeights(database, updatedWeights);
  });
}

/** Throws `DuplicateWeightDateError` if another weight has the date and `canReplace` is not set. */
export function saveWeight(store: Store, draft: WeightDraft): Promise<WeightReplacement> {
  const { date, weightKg, editedWeight, canReplace } = draft;
  return runStoreTransaction(store, async (transactionStore) => {
    const weightOnDate = await findWeightByDate(transactionStore.database, date);
    const removedWeights = editedWeight ? [editedWeight] : [];
    if (weightOnDate && weightOnDate.id !== editedWeight?.id) {
      if (!canReplace) throw new DuplicateWeightDateError(weightOnDate);
      removedWeights.push(weightOnDate);
    }
    const id = removedWeights[0]?.id ?? store.generateId();
    const updatedAt = store.clock.getNow().toISOString();
    const replacement = { removedWeights, addedWeights: [{ id, date, weightKg, updatedAt }] };
    await replaceWeights(transactionStore, replacement);
    return replacement;
  });
}
