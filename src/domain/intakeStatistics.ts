import { mean } from 'simple-statistics';
import { buildNutrients, calculateEnergyShares, mapMacros } from './nutrients';
import { isOverTarget } from './targets';
import { MACROS, type DailyTotal, type LocalDate, type Macro, type Nutrients } from './types';

export interface LoggedDay extends DailyTotal {
  /** Zero means no target. */
  targetKcal: number;
}

export interface IntakeSummary {
  /** Each nutrient is averaged over the counted days on which it is known. */
  dailyAverage: Nutrients;
  countedDayCount: number;
  /** True if today has entries that are not counted. */
  isTodayExcluded: boolean;
  withoutTargetDayCount: number;
  withinTargetDayCount: number;
  /** Over the counted days that have a target; zero if none has. */
  averageTargetKcal: number;
}

/** Today is unfinished, so it counts only if it is the only logged day. */
function selectCountedDays(days: readonly LoggedDay[], today: LocalDate): readonly LoggedDay[] {
  return days.length === 1 ? days : days.filter(({ date }) => date !== today);
}

function averageKnownValues(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length === 0 ? null : mean(knownValues);
}

export function summarizeIntake(days: readonly LoggedDay[], today: LocalDate): IntakeSummary {
  const countedDays = selectCountedDays(days, today);
  const targetDays = countedDays.filter((day) => day.targetKcal > 0);
  const withinTargetDays = targetDays.filter((day) => !isOverTarget(day.targetKcal, day.kcal));
  return {
    dailyAverage: buildNutrients((nutrient) =>
      averageKnownValues(countedDays.map((day) => day[nutrient])),
    ),
    countedDayCount: countedDays.length,
    isTodayExcluded: countedDays.length < days.length,
    withoutTargetDayCount: countedDays.length - targetDays.length,
    withinTargetDayCount: withinTargetDays.length,
    averageTargetKcal: Math.round(averageKnownValues(targetDays.map((day) => day.targetKcal)) ?? 0),
  };
}

/**
 * Returns the macros' energy shares as whole percentages that sum to 100 (largest remainder
 * method). Null if a macro is unknown, which would inflate the others, or if all are zero.
 */
export function calculateMacroPercentages(
  grams: Record<Macro, number | null>,
): Record<Macro, number> | null {
  const values = MACROS.map((macro) => grams[macro]);
  if (values.includes(null) || values.every((value) => value === 0)) return null;
  const shares = calculateEnergyShares(grams);
  const floors = mapMacros((macro) => Math.floor(shares[macro] * 100));
  const remainders = mapMacros((macro) => shares[macro] * 100 - floors[macro]);
  const roundedUpMacros = [...MACROS]
    .sort((first, second) => remainders[second] - remainders[first])
    .slice(0, 100 - floors.protein - floors.carbs - floors.fat);
  return mapMacros((macro) => floors[macro] + Number(roundedUpMacros.includes(macro)));
}
