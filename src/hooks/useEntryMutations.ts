import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { createFoodSnapshot } from '../domain/entries';
import { LARGE_ENTRY_KCAL } from '../domain/limits';
import type { EntryDraft, EntrySnapshot, JournalEntry, Meal, MealSlot } from '../domain/types';
import * as entryWrites from '../services/journal/entryWrites';
import { useDateLabels } from './useDateLabels';
import { useDialogs } from './useDialogs';
import { useEntryLabels } from './useEntryLabels';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';

const ENTRY_TABLES = { tables: ['entries'] } as const;

/** Each mutation reports its outcome in a toast, with Undo, and resolves to true if it stored. */
interface EntryMutations {
  logFoods(items: readonly entryWrites.FoodPortion[], slot: MealSlot): Promise<boolean>;
  addEntries(drafts: readonly EntryDraft[]): Promise<boolean>;
  editEntry(entry: JournalEntry, draft: EntryDraft): Promise<boolean>;
  moveEntry(entry: JournalEntry, meal: Meal): Promise<boolean>;
  /** Without a `meal` in `destination`, each copy keeps its meal. */
  copyEntries(
    entries: readonly JournalEntry[],
    destination: Pick<MealSlot, 'date'> | MealSlot,
  ): Promise<boolean>;
  removeEntries(entries: readonly JournalEntry[]): Promise<boolean>;
}

export function useEntryMutations(): EntryMutations {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const { getEntryName } = useEntryLabels();
  const { requestConfirmation } = useDialogs();
  const { showSuccessToast } = useToast();
  const logFoods = useStoreMutation(entryWrites.logFoods, { tables: ['entries', 'foods'] });
  const addEntries = useStoreMutation(entryWrites.addEntries, ENTRY_TABLES);
  const saveEntries = useStoreMutation(entryWrites.saveEntries, ENTRY_TABLES);
  const removeEntries = useStoreMutation(entryWrites.removeEntries, ENTRY_TABLES);

  async function confirmIfLarge(snapshots: readonly EntrySnapshot[]): Promise<boolean> {
    const largestKcal = Math.max(...snapshots.map((snapshot) => snapshot.kcal));
    if (largestKcal <= LARGE_ENTRY_KCAL) return true;
    return requestConfirmation({
      title: t('entry.largeEntry.title', { kcal: formatKcal(largestKcal) }),
      message: t('entry.largeEntry.message'),
      confirmLabel: t('entry.largeEntry.confirm'),
      cancelLabel: t('entry.largeEntry.cancel'),
    });
  }

  function announceAddition(entries: readonly JournalEntry[]): void {
    const name = entries.map(getEntryName).join(', ');
    const message = t('journal.entriesAdded', { count: entries.length, name });
    showSuccessToast(message, () => removeEntries(entries));
  }

  async function updateEntry(
    entry: JournalEntry,
    changes: Partial<EntryDraft>,
    message: string,
  ): Promise<boolean> {
    const { isSuccess } = await saveEntries([{ ...entry, ...changes }]);
    if (isSuccess) showSuccessToast(message, () => saveEntries([entry]));
    return isSuccess;
  }

  return {
    async logFoods(items, slot) {
      const snapshots = items.map(({ food, portion }) => createFoodSnapshot(food, portion));
      if (!(await confirmIfLarge(snapshots))) return false;
      const result = await logFoods({ items, slot });
      if (result.isSuccess) announceAddition(result.value);
      return result.isSuccess;
    },
    async addEntries(drafts) {
      if (!(await confirmIfLarge(drafts))) return false;
      const result = await addEntries(drafts);
      if (result.isSuccess) announceAddition(result.value);
      return result.isSuccess;
    },
    async editEntry(entry, draft) {
      return (await confirmIfLarge([draft])) && updateEntry(entry, draft, t('journal.entrySaved'));
    },
    moveEntry(entry, meal) {
      return updateEntry(
        entry,
        { meal },
        t('journal.entryMoved', { meal: t(`common.meals.${meal}`) }),
      );
    },
    async copyEntries(entries, destination) {
      const result = await addEntries(entries.map((entry) => ({ ...entry, ...destination })));
      if (!result.isSuccess) return false;
      const date = getDateLabel(destination.date);
      const message = t('journal.entriesCopied', { count: entries.length, date });
      showSuccessToast(message, () => removeEntries(result.value));
      return true;
    },
    async removeEntries(entries) {
      const { isSuccess } = await removeEntries(entries);
      const message = t('journal.entriesDeleted', { count: entries.length });
      if (isSuccess) showSuccessToast(message, () => saveEntries(entries));
      return isSuccess;
    },
  };
}
