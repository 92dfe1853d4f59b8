import { predictExpenditure } from './energyRequirement';

const PROFILE = { ageYears: 30, heightCm: 180, weightKg: 80 };

test.each([
  ['male', 'sedentary', 2136],
  ['male', 'light', 2447.5],
  ['male', 'moderate', 2759],
  ['male', 'high', 3070.5],
  ['male', 'extreme', 3382],
  ['female', 'sedentary', 1936.8],
  ['unspecified', 'sedentary', 2036.4],
] as const)('30 years, 180 cm, 80 kg, %s and %s is %d kcal', (sex, activityLevel, expectedKcal) => {
  expect(predictExpenditure(PROFILE, sex, activityLevel)).toBeCloseTo(expectedKcal);
});
