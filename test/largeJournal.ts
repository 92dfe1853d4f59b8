import { randomLcg } from 'd3-random';
import { addDays } from '../src/domain/dates';
import { createFoodSnapshot, createQuickSnapshot } from '../src/domain/entries';
import { getDefaultPortion } from '../src/domain/portions';
import { roundHalfUp } from '../src/domain/rounding';
import { INITIAL_SETTINGS } from '../src/domain/settings';
import { repeatForWeek } from '../src/domain/targets';
import {
  MEALS,
  type EntrySnapshot,
  type FoodWithServings,
  type JournalEntry,
  type LocalDate,
  type TargetSet,
  type WeightEntry,
} from '../src/domain/types';
import { createExportFile, type ExportFile } from '../src/services/backup/exportFormat';
import { replaceJournal } from '../src/services/backup/journalWrites';
import { ignoreProgress } from '../src/services/backup/progress';
import { TODAY } from './builders';
import { createTestStore, type TestStore } from './fakes/store';
import { generateFood, generateUuid, pickItem, type RandomSource } from './largeJournalFoods';

export const JOURNAL_DAY_COUNTS = { month: 30, year: 365, tenYears: 3_650 } as const;

const TEN_YEAR_ENTRY_COUNT = 55_000;
const TEN_YEAR_FOOD_COUNT = 5_000;
const STAPLE_FOOD_COUNT = 40;
const DAYS_PER_TARGET_SET = 120;
const MEAL_HOURS = { breakfast: '07', lunch: '12', dinner: '19', snack: '21' };

/** `age` is the number of days before the journal's end date. */
interface JournalDate {
  date: LocalDate;
  age: number;
}

function scaleCount(tenYearCount: number, dayCount: number): number {
  return Math.round((tenYearCount * dayCount) / JOURNAL_DAY_COUNTS.tenYears);
}

function generateSnapshot(foods: FoodWithServings[], random: RandomSource): EntrySnapshot {
  if (random() < 0.05) {
    const label = pickItem([null, 'Canteen lunch', 'Birthday cake', 'Street food'], random);
    return createQuickSnapshot(label, { kcal: 80 + random() * 300 });
  }
  const food = pickItem(foods, random);
  const quantity = pickItem([0.5, 1, 1, 1, 1, 2], random);
  return createFoodSnapshot(food, { ...getDefaultPortion(food), quantity });
}

function generateEntries(
  { date, age }: JournalDate,
  foods: FoodWithServings[],
  random: RandomSource,
): JournalEntry[] {
  // A day draws on the staples and on a window of foods that moves with its age.
  const windowEnd = scaleCount(TEN_YEAR_FOOD_COUNT, age + 1);
  const availableFoods = [
    ...foods.slice(0, STAPLE_FOOD_COUNT),
    ...foods.slice(Math.max(0, windowEnd - STAPLE_FOOD_COUNT), windowEnd),
  ];
  const entryCount =
    scaleCount(TEN_YEAR_ENTRY_COUNT, age + 1) - scaleCount(TEN_YEAR_ENTRY_COUNT, age);
  return Array.from({ length: entryCount }, (_, index) => {
    const meal = MEALS[Math.floor((index * MEALS.length) / entryCount)] ?? 'snack';
    const createdAt = `${date}T${MEAL_HOURS[meal]}:${10 + index}:00.000Z`;
    const snapshot = generateSnapshot(availableFoods, random);
    return { id: generateUuid(random), date, meal, ...snapshot, createdAt, updatedAt: createdAt };
  });
}

function generateWeight({ date, age }: JournalDate, random: RandomSource): WeightEntry {
  const weightKg = roundHalfUp(76 + 4 * Math.sin(age / 120) + random() - 0.5, 1);
  return { id: generateUuid(random), date, weightKg, updatedAt: `${date}T06:30:00.000Z` };
}

function generateTargetSet({ date }: JournalDate, random: RandomSource): TargetSet {
  return {
    effectiveFrom: date,
    targetsKcal: repeatForWeek(pickItem([2_000, 2_100, 2_200, 2_300], random)),
    proteinTarget: 120,
    carbsTarget: 230,
    fatTarget: 70,
    updatedAt: `${date}T06:00:00.000Z`,
  };
}

/**
 * Generates `dayCount` days that end on `endDate`; 3,650 days hold 55,000 entries, 5,000 foods and
 * 3,650 weights. Days are generated newest first, so journals of 30 days or more are identical on
 * the days that they share.
 */
export function generateJournal(dayCount: number, endDate: LocalDate = TODAY): ExportFile {
  const foodRandom = randomLcg(0.1);
  const entryRandom = randomLcg(0.2);
  const weightRandom = randomLcg(0.3);
  const targetRandom = randomLcg(0.4);
  const days = Array.from({ length: dayCount }, (_, age) => ({
    date: addDays(endDate, -age),
    age,
  }));
  const startedAt = `${addDays(endDate, 1 - dayCount)}T06:00:00.000Z`;
  const foods = Array.from({ length: scaleCount(TEN_YEAR_FOOD_COUNT, dayCount) }, (_, index) =>
    generateFood(index, startedAt, foodRandom),
  );
  const targetDays = days.filter(
    ({ age }) => age % DAYS_PER_TARGET_SET === JOURNAL_DAY_COUNTS.month - 1,
  );
  const data = {
    foods: foods.map(({ servings, ...food }) => food),
    servings: foods.flatMap((food) => food.servings),
    entries: days
      .map((day) => generateEntries(day, foods, entryRandom))
      .reverse()
      .flat(),
    weights: days.map((day) => generateWeight(day, weightRandom)).reverse(),
    targetSets: targetDays.map((day) => generateTargetSet(day, targetRandom)).reverse(),
    settings: { ...INITIAL_SETTINGS, heightCm: 178, goalWeightKg: 72 },
  };
  return createExportFile(data, new Date(`${endDate}T22:00:00.000Z`));
}

/** An in-memory store that holds `generateJournal(dayCount, endDate)`. */
export async function createLargeStore(
  dayCount: number,
  endDate: LocalDate = TODAY,
): Promise<TestStore> {
  const store = await createTestStore();
  await replaceJournal(store.database, generateJournal(dayCount, endDate), ignoreProgress);
  store.connection.statements.length = 0;
  return store;
}
