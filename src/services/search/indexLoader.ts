import { Mutex } from 'async-mutex';
import { readChangeCount } from '../../database/changeCount';
import { listFoodNames, listFoodUsage } from '../../database/foodUsageRepository';
import { toLocalDate } from '../../domain/dates';
import type { Language } from '../../domain/types';
import type { Store } from '../Store';
import { LocalFoodIndex } from './LocalFoodIndex';

interface CachedIndex {
  index: LocalFoodIndex;
  mutex: Mutex;
  /** The database's change count at the last update. */
  changeCount: number | null;
}

const cachedIndexesByStore = new WeakMap<Store, CachedIndex>();

function getCachedIndex(store: Store, language: Language): CachedIndex {
  const existingEntry = cachedIndexesByStore.get(store);
  if (existingEntry?.index.language === language) return existingEntry;
  const entry = { index: new LocalFoodIndex(language), mutex: new Mutex(), changeCount: null };
  cachedIndexesByStore.set(store, entry);
  return entry;
}

/** Returns the current index of `store`. It is built once and then updated after writes. */
export function loadFoodIndex(store: Store, language: Language): Promise<LocalFoodIndex> {
  const { database, clock } = store;
  const cached = getCachedIndex(store, language);
  return cached.mutex.runExclusive(async () => {
    const changeCount = await readChangeCount(database);
    if (changeCount !== cached.changeCount) {
      const usage = await listFoodUsage(database, toLocalDate(clock.getNow()), null);
      await cached.index.updateFoods(await listFoodNames(database), usage);
      cached.changeCount = changeCount;
    }
    return cached.index;
  });
}
