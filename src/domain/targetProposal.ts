import { mean } from 'simple-statistics';
import { BODY_MASS_INDEX_LOWER_LIMITS, calculateWeightAtBodyMassIndex } from './bodyMassIndex';
import { DAYS_PER_WEEK } from './dates';
import type { BodyProfile } from './energyRequirement';
import { KCAL_PER_KG, KCAL_STEP } from './expenditure';
import { NUMBER_RANGES } from './limits';
import { KCAL_PER_GRAM, mapMacros } from './nutrients';
import { roundHalfUp } from './rounding';
import { repeatForWeek } from './targets';
import type { Macro, Targets } from './types';

export const MIN_AGE_YEARS = 18;
export const PROPOSAL_KCAL_RANGE = { min: 1_200, max: NUMBER_RANGES.targetKcal.max };
export const MIN_BODY_MASS_INDEX = BODY_MASS_INDEX_LOWER_LIMITS.normal;
export const MAX_WEEKLY_LOSS_SHARE = 0.01;

/** A proposed loss, kept up for this long, must end at `MIN_BODY_MASS_INDEX` or above. */
const PLANNING_WEEK_COUNT = 12;

/** No loss is proposed this close to the weight at `MIN_BODY_MASS_INDEX`. */
const MIN_WEIGHT_MARGIN_KG = 1;

const PROTEIN_GRAMS_PER_KG = 1.6;
const PROTEIN_ENERGY_SHARE_RANGE = { min: 0.1, max: 0.25 };
const FAT_ENERGY_SHARE = 0.3;

type ProposalLimit = 'minKcal' | 'maxKcal' | 'lossRate' | 'bodyMassIndex' | 'goalWeight';

export interface ProposalInput extends BodyProfile {
  expenditureKcal: number;
  /** The requested pace. Negative is a loss. */
  weeklyChangeKg: number;
  goalWeightKg: number | null;
}

export interface TargetProposal {
  targets: Targets;
  meanKcal: number;
  /** The pace that results from the limits. */
  weeklyChangeKg: number;
  /** The limit that overrode the requested pace. */
  limit: ProposalLimit | null;
}

interface LimitedKcal {
  kcal: number;
  limit: ProposalLimit | null;
}

function applyLimits(input: ProposalInput): LimitedKcal {
  const { expenditureKcal, weightKg, goalWeightKg } = input;
  const getKcalAtPace = (weeklyChangeKg: number): number =>
    expenditureKcal + (weeklyChangeKg * KCAL_PER_KG) / DAYS_PER_WEEK;
  const minWeightKg = calculateWeightAtBodyMassIndex(MIN_BODY_MASS_INDEX, input.heightCm);
  const maxLossKg = weightKg > minWeightKg + MIN_WEIGHT_MARGIN_KG ? weightKg - minWeightKg : 0;
  const isGoalUnderweight = goalWeightKg !== null && goalWeightKg < minWeightKg;

  const lowerBounds: LimitedKcal[] = [
    { limit: null, kcal: getKcalAtPace(input.weeklyChangeKg) },
    { limit: 'minKcal', kcal: PROPOSAL_KCAL_RANGE.min },
    { limit: 'lossRate', kcal: getKcalAtPace(-weightKg * MAX_WEEKLY_LOSS_SHARE) },
    { limit: 'bodyMassIndex', kcal: getKcalAtPace(-maxLossKg / PLANNING_WEEK_COUNT) },
    { limit: 'goalWeight', kcal: isGoalUnderweight ? expenditureKcal : 0 },
  ];
  const highest = lowerBounds.reduce((first, second) =>
    second.kcal > first.kcal ? second : first,
  );
  const { max } = PROPOSAL_KCAL_RANGE;
  return highest.kcal > max ? { limit: 'maxKcal', kcal: max } : highest;
}

/** True if the days that have a target differ. */
export function hasWeekdayPattern(targetsKcal: readonly number[]): boolean {
  return new Set(targetsKcal.filter((kcal) => kcal > 0)).size > 1;
}

/**
 * Moves `patternKcal` to the mean `meanKcal`. The differences between days shrink as far as needed
 * to keep every day in `PROPOSAL_KCAL_RANGE`. A day without a target gets the mean.
 */
function distributeOverWeek(meanKcal: number, patternKcal: readonly number[]): number[] {
  if (!hasWeekdayPattern(patternKcal)) return repeatForWeek(meanKcal);
  const patternMeanKcal = mean(patternKcal.filter((kcal) => kcal > 0));
  const offsets = patternKcal.map((kcal) => (kcal > 0 ? kcal - patternMeanKcal : 0));
  const scale = Math.min(
    1,
    (PROPOSAL_KCAL_RANGE.min - meanKcal) / Math.min(...offsets),
    (PROPOSAL_KCAL_RANGE.max - meanKcal) / Math.max(...offsets),
  );
  return offsets.map((offset) => meanKcal + offset * scale);
}

/** Rounds up, so that rounding crosses no lower limit. Floating-point error is removed first. */
function roundUpToStep(kcal: number): number {
  return Math.ceil(roundHalfUp(kcal, 6) / KCAL_STEP) * KCAL_STEP;
}

function calculateMacroGrams(kcal: number, weightKg: number): Record<Macro, number> {
  const { min, max } = PROTEIN_ENERGY_SHARE_RANGE;
  const proteinKcal = weightKg * PROTEIN_GRAMS_PER_KG * KCAL_PER_GRAM.protein;
  const protein = Math.min(Math.max(proteinKcal / kcal, min), max);
  const energyShares = { protein, carbs: 1 - protein - FAT_ENERGY_SHARE, fat: FAT_ENERGY_SHARE };
  return mapMacros((macro) => roundHalfUp((kcal * energyShares[macro]) / KCAL_PER_GRAM[macro]));
}

/** Returns null under `MIN_AGE_YEARS`. `patternKcal` holds weekday targets whose pattern is kept. */
export function proposeTargets(
  input: ProposalInput,
  patternKcal: readonly number[] = [],
): TargetProposal | null {
  if (input.ageYears < MIN_AGE_YEARS) return null;
  const { kcal, limit } = applyLimits(input);
  const targetsKcal = distributeOverWeek(kcal, patternKcal).map(roundUpToStep);
  const meanKcal = roundHalfUp(mean(targetsKcal));
  const { protein, carbs, fat } = calculateMacroGrams(meanKcal, input.weightKg);
  return {
    targets: { targetsKcal, proteinTarget: protein, carbsTarget: carbs, fatTarget: fat },
    meanKcal,
    weeklyChangeKg: ((kcal - input.expenditureKcal) * DAYS_PER_WEEK) / KCAL_PER_KG,
    limit,
  };
}
