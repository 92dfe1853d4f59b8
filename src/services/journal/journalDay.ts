import { listEntriesByDate } from '../../database/entryRepository';
import type { Database } from '../../database/tables';
import { addDays } from '../../domain/dates';
import { recalculateEntry } from '../../domain/entries';
import { sumNutrients } from '../../domain/nutrients';
import {
  MEALS,
  type EntryDraft,
  type JournalEntry,
  type LocalDate,
  type MealSlot,
  type Nutrients,
} from '../../domain/types';
import { pairWithCurrentFoods } from './currentFoods';

export interface JournalMeal {
  slot: MealSlot;
  entries: JournalEntry[];
  totalKcal: number;
  /** The same meal of the previous day, calculated from the current foods. */
  repeatDrafts: EntryDraft[];
}

export interface JournalDay {
  date: LocalDate;
  entries: JournalEntry[];
  total: Nutrients;
  meals: JournalMeal[];
}

async function readRepeatDrafts(database: Database, date: LocalDate): Promise<EntryDraft[]> {
  const entries = await listEntriesByDate(database, addDays(date, -1));
  const pairs = await pairWithCurrentFoods(database, entries);
  return pairs.map(([entry, food]) => ({
    ...recalculateEntry(entry, food),
    date,
    meal: entry.meal,
  }));
}

export async function readJournalDay(database: Database, date: LocalDate): Promise<JournalDay> {
  const entries = await listEntriesByDate(database, date);
  const repeatDrafts = await readRepeatDrafts(database, date);
  const meals = MEALS.map((meal) => {
    const mealEntries = entries.filter((entry) => entry.meal === meal);
    return {
      slot: { date, meal },
      entries: mealEntries,
      totalKcal: sumNutrients(mealEntries).kcal,
      repeatDrafts: repeatDrafts.filter((draft) => draft.meal === meal),
    };
  });
  return { date, entries, total: sumNutrients(entries), meals };
}
