export const SEXES = ['female', 'male', 'unspecified'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high', 'extreme'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

const SEX_OFFSET_KCAL: Record<Sex, number> = { female: -161, male: 5, unspecified: (-161 + 5) / 2 };

const ACTIVITY_MULTIPLIERS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
  extreme: 1.9,
};

export interface BodyProfile {
  ageYears: number;
  heightCm: number;
  weightKg: number;
}

/** The Mifflin–St Jeor resting expenditure times the activity multiplier, in kcal per day. */
export function predictExpenditure(
  { ageYears, heightCm, weightKg }: BodyProfile,
  sex: Sex,
  activityLevel: ActivityLevel,
): number {
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_OFFSET_KCAL[sex];
  return Math.max(0, restingKcal) * ACTIVITY_MULTIPLIERS[activityLevel];
}
