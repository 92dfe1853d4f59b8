import { predictExpenditure, type ActivityLevel, type Sex } from './energyRequirement';
import { roundEstimatedKcal } from './expenditure';
import { MAX_WEEKLY_LOSS_SHARE, MIN_AGE_YEARS, type ProposalInput } from './targetProposal';
import type { Settings, UnitSystem } from './types';
import { convertToMetric, getDisplayUnit } from './units';

const QUESTIONS = ['sex', 'age', 'height', 'weight', 'activity', 'goal', 'pace'] as const;
export type Question = (typeof QUESTIONS)[number];

export const WEIGHT_GOALS = ['lose', 'maintain', 'gain'] as const;
export type WeightGoal = (typeof WEIGHT_GOALS)[number];

const PACES = ['slow', 'medium', 'fast'] as const;
type Pace = (typeof PACES)[number];

/** Round numbers per week in each system's unit: kg and lb. */
const WEEKLY_CHANGES: Record<UnitSystem, Record<'lose' | 'gain', Record<Pace, number>>> = {
  metric: {
    lose: { slow: -0.25, medium: -0.5, fast: -0.75 },
    gain: { slow: 0.1, medium: 0.25, fast: 0.5 },
  },
  imperial: {
    lose: { slow: -0.5, medium: -1, fast: -1.5 },
    gain: { slow: 0.25, medium: 0.5, fast: 1 },
  },
};

/** An unanswered question has no value. */
export interface ProposalAnswers {
  sex?: Sex;
  ageYears?: number;
  heightCm?: number;
  weightKg?: number;
  activityLevel?: ActivityLevel;
  goal?: WeightGoal;
  pace?: Pace;
}

/** Returns the questions that the proposal needs, given the answers so far. */
export function listQuestions(
  answers: ProposalAnswers,
  hasMeasuredExpenditure: boolean,
): Question[] {
  const questions = QUESTIONS.filter((question) => {
    if (question === 'sex' || question === 'activity') return !hasMeasuredExpenditure;
    return question !== 'pace' || answers.goal !== 'maintain';
  });
  const isUnderage = answers.ageYears !== undefined && answers.ageYears < MIN_AGE_YEARS;
  return isUnderage ? questions.slice(0, questions.indexOf('age') + 1) : questions;
}

export function getWeeklyChangeKg({ goal, pace }: ProposalAnswers, unitSystem: UnitSystem): number {
  if (!goal || !pace || goal === 'maintain') return 0;
  return convertToMetric(WEEKLY_CHANGES[unitSystem][goal][pace], getDisplayUnit('kg', unitSystem));
}

export function getWeightGoal(weeklyChangeKg: number): WeightGoal {
  if (weeklyChangeKg === 0) return 'maintain';
  return weeklyChangeKg < 0 ? 'lose' : 'gain';
}

/** Leaves out the faster paces that exceed `MAX_WEEKLY_LOSS_SHARE`. */
export function listPaces({ goal, weightKg = 0 }: ProposalAnswers, unitSystem: UnitSystem): Pace[] {
  const maxLossKg = weightKg * MAX_WEEKLY_LOSS_SHARE;
  return PACES.filter(
    (pace) => pace === 'slow' || -getWeeklyChangeKg({ goal, pace }, unitSystem) <= maxLossKg,
  );
}

/** Returns null if a required answer is missing. `measuredKcal` takes precedence over the formula. */
export function buildProposalInput(
  answers: ProposalAnswers,
  { unitSystem, goalWeightKg }: Pick<Settings, 'unitSystem' | 'goalWeightKg'>,
  measuredKcal: number | undefined,
): ProposalInput | null {
  const { sex, ageYears, heightCm, weightKg, activityLevel, goal } = answers;
  if (!ageYears || !heightCm || !weightKg || !goal) return null;
  const profile = { ageYears, heightCm, weightKg };
  const expenditureKcal =
    measuredKcal ?? (sex && activityLevel && predictExpenditure(profile, sex, activityLevel));
  if (expenditureKcal === undefined) return null;
  return {
    ...profile,
    goalWeightKg,
    expenditureKcal: roundEstimatedKcal(expenditureKcal),
    weeklyChangeKg: getWeeklyChangeKg(answers, unitSystem),
  };
}
