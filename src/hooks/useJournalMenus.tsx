import { useTranslation } from 'react-i18next';
import { CopyEntrySheet } from '../components/journal/CopyEntrySheet';
import { useToday } from '../context/TodayContext';
import { addDays } from '../domain/dates';
import type { JournalEntry, LocalDate, MealSlot } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';
import type { JournalDay, JournalMeal } from '../services/journal/journalDay';
import { useDialogs, type MenuAction } from './useDialogs';
import { useEntryMutations } from './useEntryMutations';
import { useMealPicker } from './useMealPicker';

interface JournalMenus {
  /** Asks for a date and a meal, then copies `entry` there. */
  promptEntryCopy(entry: JournalEntry): Promise<boolean>;
  getEntryActions(entry: JournalEntry): MenuAction[];
  getMealActions(meal: JournalMeal): MenuAction[];
  getDayActions(day: JournalDay): MenuAction[];
}

export function useJournalMenus(): JournalMenus {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { openDialog, pickDate } = useDialogs();
  const pickMeal = useMealPicker();
  const { copyEntries, moveEntry, removeEntries } = useEntryMutations();

  function getLikelyCopyDate(sourceDate: LocalDate): LocalDate {
    return sourceDate < today ? today : addDays(sourceDate, 1);
  }

  function createCopyAction(label: string, date: LocalDate, entries: JournalEntry[]): MenuAction {
    async function copyToPickedDate(): Promise<void> {
      const pickedDate = await pickDate({
        title: label,
        initialDate: getLikelyCopyDate(date),
        confirmLabel: t('journal.copyConfirm'),
      });
      if (pickedDate) await copyEntries(entries, { date: pickedDate });
    }
    return { label, icon: 'copy-outline', onSelect: copyToPickedDate };
  }

  function createRecipeAction(mealEntries: JournalEntry[]): MenuAction {
    return {
      label: t('recipe.saveMeal'),
      icon: 'book-outline',
      onSelect: () => navigation.navigate('RecipeEdit', { mode: 'create', mealEntries }),
    };
  }

  function createDeleteAction(label: string, entries: JournalEntry[]): MenuAction {
    return {
      label,
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => removeEntries(entries),
    };
  }

  async function promptEntryCopy(entry: JournalEntry): Promise<boolean> {
    const initialSlot = { date: getLikelyCopyDate(entry.date), meal: entry.meal };
    const slot = await openDialog<MealSlot>((onResult) => (
      <CopyEntrySheet entry={entry} initialSlot={initialSlot} onResult={onResult} />
    ));
    return slot !== null && copyEntries([entry], slot);
  }

  async function promptEntryMove(entry: JournalEntry): Promise<void> {
    const meal = await pickMeal(entry.meal, t('journal.moveEntry'));
    if (meal && meal !== entry.meal) await moveEntry(entry, meal);
  }

  return {
    promptEntryCopy,
    getEntryActions: (entry) => [
      {
        label: t('journal.copyEntry'),
        icon: 'copy-outline',
        onSelect: () => promptEntryCopy(entry),
      },
      {
        label: t('journal.moveEntry'),
        icon: 'swap-vertical',
        onSelect: () => promptEntryMove(entry),
      },
      createDeleteAction(t('common.delete'), [entry]),
    ],
    getMealActions: ({ slot, entries }) => [
      createCopyAction(t('journal.copyMeal'), slot.date, entries),
      ...(entries.some(({ kind }) => kind === 'food') ? [createRecipeAction(entries)] : []),
      createDeleteAction(t('journal.deleteMeal'), entries),
    ],
    getDayActions: ({ date, entries }) => [
      ...(entries.length > 0 ? [createCopyAction(t('journal.copyDay'), date, entries)] : []),
      {
        label: t('journal.editTargets'),
        icon: 'flag-outline',
        onSelect: () => navigation.navigate('Targets'),
      },
    ],
  };
}
