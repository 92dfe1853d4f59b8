import type { Food, Timestamp } from '../../domain/types';

interface VersionedRecord {
  updatedAt: Timestamp;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Null unless `food` is an own food that is not deleted: only those cannot share a barcode. */
export function getUniqueBarcode(food: Food): string | null {
  return food.source === 'own' && !food.deleted ? food.externalCode : null;
}

/** Records with the same `updatedAt` keep their order. */
export function sortNewestFirst<Item extends VersionedRecord>(records: readonly Item[]): Item[] {
  return records
    .map((record, index) => ({ record, index, time: Date.parse(record.updatedAt) }))
    .sort((first, second) => second.time - first.time || first.index - second.index)
    .map(({ record }) => record);
}

/** Returns the file's records that the device lacks or holds in an older version. */
export function selectNewerRecords<
  Key extends string,
  Item extends VersionedRecord & Record<Key, string>,
>(
  deviceRecords: readonly (VersionedRecord & Record<Key, string>)[],
  fileRecords: readonly Item[],
  key: Key,
): Item[] {
  const deviceVersions = new Map<string, Timestamp>(
    deviceRecords.map((record) => [record[key], record.updatedAt]),
  );
  return fileRecords.filter((record) => record.updatedAt > (deviceVersions.get(record[key]) ?? ''));
}
