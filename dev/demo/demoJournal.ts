import { randomLcg, randomNormal } from 'd3-random';
import { upsertEntries } from '../../src/database/entryRepository';
import { updateSettings } from '../../src/database/settingsRepository';
import { upsertTargetSets } from '../../src/database/targetSetRepository';
import { upsertWeights } from '../../src/database/weightRepository';
import { addDays, getTrailingRange, listDates, toLocalDate } from '../../src/domain/dates';
import { createFoodSnapshot, createQuickSnapshot } from '../../src/domain/entries';
import { getDefaultPortion } from '../../src/domain/portions';
import { roundHalfUp } from '../../src/domain/rounding';
import {
  MEALS,
  type EntrySnapshot,
  type FoodWithServings,
  type JournalEntry,
  type LocalDate,
  type Meal,
  type TargetSet,
  type Timestamp,
  type WeightEntry,
} from '../../src/domain/types';
import { saveFood } from '../../src/services/journal/foodWrites';
import type { Store } from '../../src/services/Store';
import { DEMO_CATALOG_FOODS } from './demoCatalogFoods';
import { DEMO_FOODS } from './demoFoods';

const DAY_COUNT = 120;
const UNLOGGED_DAY_SHARE = 0.07;
const SKIPPED_WEIGH_IN_SHARE = 0.25;

const foods = { ...DEMO_FOODS, ...DEMO_CATALOG_FOODS };

type RandomSource = () => number;

function serveFood(food: FoodWithServings, quantity: number = 1): EntrySnapshot {
  return createFoodSnapshot(food, { ...getDefaultPortion(food), quantity });
}

const MENUS: Record<Meal, EntrySnapshot[][]> = {
  breakfast: [
    [serveFood(foods.oats, 2), serveFood(foods.banana), serveFood(foods.oatDrink)],
    [serveFood(foods.overnightOats), serveFood(foods.flatWhite)],
    [serveFood(foods.bread, 2), serveFood(foods.omelette)],
  ],
  lunch: [
    [serveFood(foods.curry), serveFood(foods.salad)],
    [serveFood(foods.chickenBowl)],
    [serveFood(foods.wrap)],
  ],
  dinner: [
    [serveFood(foods.salmon)],
    [serveFood(foods.pasta), serveFood(foods.salad)],
    [serveFood(foods.stirFry)],
    [serveFood(foods.bread, 3), serveFood(foods.omelette)],
    [serveFood(foods.pizza, 4)],
    [createQuickSnapshot('Dinner out', { kcal: 950, protein: 38, carbs: 96, fat: 42 })],
  ],
  snack: [
    [serveFood(foods.skyr), serveFood(foods.berries)],
    [serveFood(foods.trailMix), serveFood(foods.apple)],
    [serveFood(foods.proteinBar)],
  ],
};

function getStartOfDay(date: LocalDate): Timestamp {
  return new Date(`${date}T00:00:00`).toISOString();
}

function createEntries(dates: LocalDate[], getRandom: RandomSource): JournalEntry[] {
  return dates.flatMap((date, dayIndex) => {
    const daysAgo = DAY_COUNT - 1 - dayIndex;
    if (daysAgo > 7 && getRandom() < UNLOGGED_DAY_SHARE) return [];
    const meals = daysAgo === 0 ? MEALS.slice(0, 2) : MEALS;
    const createdAt = getStartOfDay(date);
    return meals.flatMap((meal) => {
      const menu = MENUS[meal][Math.floor(getRandom() * MENUS[meal].length)] ?? [];
      return menu.map((snapshot, index) => {
        const id = `demo-${date}-${meal}-${index}`;
        return { ...snapshot, id, date, meal, createdAt, updatedAt: createdAt };
      });
    });
  });
}

function createWeights(dates: LocalDate[], getRandom: RandomSource): WeightEntry[] {
  const getNoiseKg = randomNormal.source(getRandom)(0, 0.25);
  return dates
    .map((date, dayIndex) => ({
      id: `demo-weight-${date}`,
      date,
      weightKg: roundHalfUp(79.6 - dayIndex * 0.04 + getNoiseKg(), 1),
      updatedAt: getStartOfDay(date),
    }))
    .filter((_, dayIndex) => dayIndex >= DAY_COUNT - 2 || getRandom() > SKIPPED_WEIGH_IN_SHARE);
}

function createTargetSet(effectiveFrom: LocalDate, targetsKcal: number[]): TargetSet {
  const macroTargets = { proteinTarget: 120, carbsTarget: 230, fatTarget: 65 };
  return { effectiveFrom, targetsKcal, ...macroTargets, updatedAt: getStartOfDay(effectiveFrom) };
}

/** Fills an empty database with 120 days that end today. */
export async function seedDemoJournal(store: Store): Promise<void> {
  const { database, clock } = store;
  const today = toLocalDate(clock.getNow());
  const range = getTrailingRange(today, DAY_COUNT);
  const getRandom = randomLcg(0.42);

  for (const food of Object.values(foods)) await saveFood(store, food);
  await upsertEntries(database, createEntries(listDates(range), getRandom));
  await upsertWeights(database, createWeights(listDates(range), getRandom));
  await upsertTargetSets(database, [
    createTargetSet(range.startDate, [2200, 2200, 2200, 2200, 2200, 2200, 2200]),
    createTargetSet(addDays(today, -60), [2000, 2000, 2000, 2000, 2300, 2300, 2000]),
  ]);
  await updateSettings(database, { heightCm: 178, goalWeightKg: 72 });
}
