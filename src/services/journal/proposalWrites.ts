import { updateSettings } from '../../database/settingsRepository';
import type { Targets } from '../../domain/types';
import { runStoreTransaction, type Store } from '../Store';
import { saveTargets } from './targetWrites';

interface ConfirmedProposal {
  targets: Targets;
  /** The only answer that is stored. */
  heightCm: number;
}

export function saveProposal(
  store: Store,
  { targets, heightCm }: ConfirmedProposal,
): Promise<void> {
  return runStoreTransaction(store, async (transactionStore) => {
    await saveTargets(transactionStore, targets);
    await updateSettings(transactionStore.database, { heightCm });
  });
}
