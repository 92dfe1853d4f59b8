import { DAYS_PER_WEEK, getWeekdayIndex } from './dates';
import type { LocalDate, Targets, TargetSet } from './types';

export function repeatForWeek<Value>(value: Value): Value[] {
  return Array.from({ length: DAYS_PER_WEEK }, () => value);
}

export const NO_TARGETS: Targets = {
  targetsKcal: repeatForWeek(0),
  proteinTarget: null,
  carbsTarget: null,
  fatTarget: null,
};

/**
 * Returns the targets in effect on `date`. `targetSets` is sorted by `effectiveFrom`, and its
 * first set also covers all earlier dates.
 */
export function getTargetsForDate(targetSets: readonly TargetSet[], date: LocalDate): Targets {
  const effectiveSet = targetSets.findLast((targetSet) => targetSet.effectiveFrom <= date);
  return effectiveSet ?? targetSets[0] ?? NO_TARGETS;
}

/** Zero means no target. */
export function getTargetKcal(targetSets: readonly TargetSet[], date: LocalDate): number {
  return getTargetsForDate(targetSets, date).targetsKcal[getWeekdayIndex(date)] ?? 0;
}

/** Null without a target; negative above it. */
export function calculateRemainingKcal(targetKcal: number, eatenKcal: number): number | null {
  return targetKcal > 0 ? targetKcal - eatenKcal : null;
}

export function isOverTarget(targetKcal: number, eatenKcal: number): boolean {
  return targetKcal > 0 && eatenKcal > targetKcal;
}

export function hasUniformKcalTarget({ targetsKcal }: Targets): boolean {
  return targetsKcal.every((targetKcal) => targetKcal === targetsKcal[0]);
}
