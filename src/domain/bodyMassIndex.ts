import { roundHalfUp } from './rounding';

const CENTIMETERS_PER_METER = 100;

/** In ascending order. */
export const BODY_MASS_CATEGORIES = ['underweight', 'normal', 'overweight', 'obese'] as const;
export type BodyMassCategory = (typeof BODY_MASS_CATEGORIES)[number];

/** The lowest body mass index of each WHO category for adults, in kg/m². */
export const BODY_MASS_INDEX_LOWER_LIMITS: Record<BodyMassCategory, number> = {
  underweight: 0,
  normal: 18.5,
  overweight: 25,
  obese: 30,
};

/** In kg/m², unrounded. */
export function calculateBodyMassIndex(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / CENTIMETERS_PER_METER) ** 2;
}

/** In kg. */
export function calculateWeightAtBodyMassIndex(bodyMassIndex: number, heightCm: number): number {
  return bodyMassIndex * (heightCm / CENTIMETERS_PER_METER) ** 2;
}

/** Classifies the value at one decimal, as it is displayed: 24.96 reads 25.0 and is overweight. */
export function getBodyMassCategory(bodyMassIndex: number): BodyMassCategory {
  const displayedValue = roundHalfUp(bodyMassIndex, 1);
  return (
    BODY_MASS_CATEGORIES.findLast(
      (category) => displayedValue >= BODY_MASS_INDEX_LOWER_LIMITS[category],
    ) ?? 'underweight'
  );
}
