import { createFoodSnapshot, createQuickSnapshot } from '../src/domain/entries';
import { createOwnFood } from '../src/domain/foods';
import { getDefaultPortion } from '../src/domain/portions';
import { NO_TARGETS, repeatForWeek } from '../src/domain/targets';
import type {
  FoodWithServings,
  JournalEntry,
  LocalDate,
  TargetSet,
  WeightEntry,
} from '../src/domain/types';

/** A Tuesday. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
export const TOMORROW = '2027-01-13';

/** Breakfast time in the local time zone. */
export const TEST_NOW = `${TODAY}T08:00:00`;

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

let recordCount = 0;

/** By default, bread with 250 kcal per 100 g and a 40 g slice. */
export function buildFood(overrides: Partial<FoodWithServings> = {}): FoodWithServings {
  const foodId = overrides.id ?? `food-${++recordCount}`;
  return {
    ...createOwnFood(foodId, 'House bread'),
    kcal100: 250,
    protein100: 9,
    carbs100: 43,
    fat100: 3.5,
    servings: [{ id: `${foodId}-slice`, foodId, label: 'slice', amount: 40, isDefault: true }],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default, 200 kcal without a label in today's breakfast. */
export function buildQuickEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    ...createQuickSnapshot(null, { kcal: 200 }),
    id: `entry-${++recordCount}`,
    date: TODAY,
    meal: 'breakfast',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default, two default servings of `food` in today's breakfast. */
export function buildFoodEntry(
  food: FoodWithServings,
  overrides: Partial<JournalEntry> = {},
): JournalEntry {
  const portion = { ...getDefaultPortion(food), quantity: overrides.quantity ?? 2 };
  return buildQuickEntry({ ...createFoodSnapshot(food, portion), ...overrides });
}

export function buildTargetSet(targetKcal: number, overrides: Partial<TargetSet> = {}): TargetSet {
  return {
    ...NO_TARGETS,
    targetsKcal: repeatForWeek(targetKcal),
    effectiveFrom: '2027-01-01',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWeight(date: LocalDate, weightKg: number): WeightEntry {
  return { id: `weight-${++recordCount}`, date, weightKg, updatedAt: TIMESTAMP };
}
