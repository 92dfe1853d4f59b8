import type { Columns, Field } from './headerNames';
import type { DateOrder, WeightUnit } from './history';

/** What a set of columns reveals about the rows below it. */
export interface Layout {
  content: 'foods' | 'mealTotals' | 'measurements' | 'weights';
  requiredFields: readonly Field[];
  dateOrder?: DateOrder;
  weightUnit?: WeightUnit;
  /** A separator before three digits of a kcal value is always digit grouping. */
  hasGroupedKcal?: boolean;
  hasExerciseRows?: boolean;
  /** Rows may have more cells than the header, as unquoted notes cause. */
  allowsExtraCells?: boolean;
}

const LOSE_IT_FOODS = {
  content: 'foods',
  dateOrder: 'monthFirst',
  hasGroupedKcal: true,
  hasExerciseRows: true,
} as const;

/** The first match applies, so specific layouts come before general ones. */
const LAYOUTS: Record<string, Layout> = {
  loseItFoods: { ...LOSE_IT_FOODS, requiredFields: ['name', 'icon', 'meal', 'kcal'] },
  loseItWeek: { ...LOSE_IT_FOODS, requiredFields: ['name', 'type', 'quantity', 'unit', 'kcal'] },
  cronometerAndOwnFoods: { content: 'foods', requiredFields: ['food', 'kcal'] },
  otherFoods: { content: 'foods', requiredFields: ['name', 'meal', 'kcal'] },
  myFitnessPalMeals: { content: 'mealTotals', requiredFields: ['meal', 'kcal'] },
  cronometerBiometrics: { content: 'measurements', requiredFields: ['metric', 'amount'] },
  loseItWeights: {
    content: 'weights',
    requiredFields: ['weight', 'lastUpdated', 'deleted'],
    dateOrder: 'monthFirst',
  },
  openScale2: {
    content: 'weights',
    requiredFields: ['weight', 'dateTime', 'biceps'],
    weightUnit: 'kg',
  },
  libra: { content: 'weights', requiredFields: ['weight', 'weightTrend'], allowsExtraCells: true },
  otherWeights: { content: 'weights', requiredFields: ['weight'] },
};

/** openScale 1 writes no header. */
export const OPEN_SCALE_1 = {
  filePattern: /^\s*\d\d\.\d\d\.\d{4} \d\d:\d\d,\d+\.\d/,
  headerCells: ['date', 'weight'],
  layout: { content: 'weights', requiredFields: [], weightUnit: 'kg', allowsExtraCells: true },
} as const;

export function isDiaryLayout({ content }: Layout): boolean {
  return content === 'foods' || content === 'mealTotals';
}

export function findLayout(columns: Columns): Layout | undefined {
  // A training log holds burned calories and lifted weights.
  if (!columns.date || columns.workout) return undefined;
  return Object.values(LAYOUTS).find(({ requiredFields }) =>
    requiredFields.every((field) => columns[field]),
  );
}
