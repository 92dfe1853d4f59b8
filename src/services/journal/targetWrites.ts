import { listTargetSets, upsertTargetSets } from '../../database/targetSetRepository';
import { toLocalDate } from '../../domain/dates';
import type { Targets } from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';

/** Applies `targets` from today on. Earlier dates keep the targets that they had. */
export function saveTargets(store: Store, targets: Targets): Promise<void> {
  return runStoreTransaction(store, async ({ database, clock }) => {
    const now = clock.getNow();
    const today = toLocalDate(now);
    // After westward travel a stored set can start after today; it must not override this one.
    const laterDates = (await listTargetSets(database))
      .map((targetSet) => targetSet.effectiveFrom)
      .filter((date) => date > today);
    const targetSets = [today, ...laterDates].map((effectiveFrom) => ({
      ...targets,
      effectiveFrom,
      updatedAt: now.toISOString(),
    }));
    await upsertTargetSets(database, targetSets);
  });
}
