import type { Food, JournalEntry, Serving, WeightEntry } from '../../domain/types';
import type { JournalData } from './exportFormat';
import { getUniqueBarcode, indexById, selectNewerRecords, sortNewestFirst } from './records';

/** The device's data. Of its entries, a merge needs only the versions. */
interface MergeTarget extends Omit<JournalData, 'entries'> {
  entries: Pick<JournalEntry, 'id' | 'updatedAt'>[];
}

/** The records to write, and what must be removed before that. */
interface MergePlan extends Omit<JournalData, 'settings'> {
  removedServingIds: string[];
  supersededWeightIds: string[];
  /** The own foods that lose their barcode to a newer food. They are also in `foods`. */
  foodsLosingBarcode: Food[];
}

/** Of the foods that share a barcode, the newest keeps it. In a tie the earlier one does. */
function findFoodsLosingBarcode(foods: readonly Food[]): Food[] {
  const usedBarcodes = new Set<string>();
  const losingFoods: Food[] = [];
  for (const food of sortNewestFirst(foods)) {
    const barcode = getUniqueBarcode(food);
    if (barcode === null) continue;
    if (usedBarcodes.has(barcode)) losingFoods.push({ ...food, externalCode: null });
    usedBarcodes.add(barcode);
  }
  return losingFoods;
}

/** Keeps each weight whose id and date no newer kept weight has. In a tie the earlier one stays. */
function selectKeptWeights(weights: readonly WeightEntry[]): Set<WeightEntry> {
  const usedIds = new Set<string>();
  const usedDates = new Set<string>();
  const keptWeights = new Set<WeightEntry>();
  for (const weight of sortNewestFirst(weights)) {
    if (usedIds.has(weight.id) || usedDates.has(weight.date)) continue;
    usedIds.add(weight.id);
    usedDates.add(weight.date);
    keptWeights.add(weight);
  }
  return keptWeights;
}

function unlinkMissingServings(
  entries: readonly JournalEntry[],
  servingsById: Map<string, Serving>,
): JournalEntry[] {
  return entries.map((entry) => {
    const { servingId, foodId } = entry;
    const isMissing = servingId !== null && servingsById.get(servingId)?.foodId !== foodId;
    return isMissing ? { ...entry, servingId: null } : entry;
  });
}

/** Applies the merge rules of docs/export-format.md. In a tie the device takes precedence. */
export function planMerge(
  device: MergeTarget,
  file: JournalData,
  generateId: () => string,
): MergePlan {
  const newerFoods = selectNewerRecords(device.foods, file.foods, 'id');
  const newerFoodsById = indexById(newerFoods);
  const keptFoods = device.foods.filter(({ id }) => !newerFoodsById.has(id));
  const foodsLosingBarcode = findFoodsLosingBarcode([...keptFoods, ...newerFoods]);

  const keptServings = device.servings.filter(({ foodId }) => !newerFoodsById.has(foodId));
  const keptServingsById = indexById(keptServings);
  const newerServings = file.servings
    .filter(({ foodId }) => newerFoodsById.has(foodId))
    // A serving of the file must not take over the id of another food's serving.
    .map((serving) =>
      keptServingsById.has(serving.id) ? { ...serving, id: generateId() } : serving,
    );
  const mergedServingsById = indexById([...keptServings, ...newerServings]);
  const removedServings = device.servings.filter(
    ({ id, foodId }) => mergedServingsById.get(id)?.foodId !== foodId,
  );

  const newerEntries = selectNewerRecords(device.entries, file.entries, 'id');
  const keptWeights = selectKeptWeights([...device.weights, ...file.weights]);

  return {
    foods: [...indexById([...newerFoods, ...foodsLosingBarcode]).values()],
    servings: newerServings,
    entries: unlinkMissingServings(newerEntries, mergedServingsById),
    weights: file.weights.filter((weight) => keptWeights.has(weight)),
    targetSets: selectNewerRecords(device.targetSets, file.targetSets, 'effectiveFrom'),
    removedServingIds: removedServings.map(({ id }) => id),
    supersededWeightIds: device.weights
      .filter((weight) => !keptWeights.has(weight))
      .map(({ id }) => id),
    foodsLosingBarcode,
  };
}
