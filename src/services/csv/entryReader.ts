import { createQuickSnapshot } from '../../domain/entries';
import { MEALS, type LocalDate, type Meal } from '../../domain/types';
import type { CsvFile, Row } from './csvFile';
import type { HistoryEntry, SkipReason } from './history';
import { memoizeByKey } from './memoizeByKey';
import { createNutrientReader } from './nutrientReader';
import { normalizeKeyword, normalizeLabel, unescapeFormula } from './textCells';

const MEAL_NAMES: Record<Meal, readonly string[]> = {
  breakfast: ['breakfast', 'fruhstuck', 'fruehstueck'],
  lunch: ['lunch', 'mittagessen', 'mittag'],
  dinner: ['dinner', 'supper', 'abendessen', 'abendbrot'],
  snack: ['snacks', 'snack'],
};

const QUICK_SNAPSHOT = createQuickSnapshot(null, { kcal: 0 });

type EntryReader = (row: Row, date: LocalDate) => HistoryEntry | SkipReason;

function parseMealCell(cell: string): { mealName: string; knownMeal: Meal | undefined } {
  const mealName = normalizeKeyword(cell);
  return { mealName, knownMeal: MEALS.find((meal) => MEAL_NAMES[meal].includes(mealName)) };
}

export function createEntryReader(file: CsvFile): EntryReader {
  const readNutrients = createNutrientReader(file);
  const readMeal = memoizeByKey(parseMealCell);
  const readLabel = memoizeByKey((cell: string) => normalizeLabel(unescapeFormula(cell)) || null);

  return (row, date) => {
    const { cells, table } = row;
    const mealCell = cells.meal ?? cells.group ?? cells.type ?? '';
    const { mealName, knownMeal } = readMeal(mealCell);
    if (table.layout.hasExerciseRows && mealName === 'exercise') return 'exercise';
    const nutrients = readNutrients(row);
    if (typeof nutrients === 'string') return nutrients;

    const isMealTotal = table.layout.content === 'mealTotals';
    // The total of a user-defined meal moves to snacks, where its name tells it from the others.
    const labelCell = isMealTotal && !knownMeal ? mealCell : (cells.food ?? cells.name ?? '');
    return {
      date,
      meal: knownMeal ?? 'snack',
      mealTotalName: isMealTotal ? mealName : null,
      ...QUICK_SNAPSHOT,
      ...nutrients,
      label: readLabel(labelCell),
    };
  };
}
