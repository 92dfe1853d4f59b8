import * as fc from 'fast-check';
import { sum } from 'simple-statistics';
import { buildTargetSet } from '../../test/builders';
import { targetSetSchema } from './schemas';
import { proposeTargets, type ProposalInput, type TargetProposal } from './targetProposal';

const INPUT: ProposalInput = {
  ageYears: 30,
  heightCm: 180,
  weightKg: 80,
  expenditureKcal: 2750,
  weeklyChangeKg: -0.5,
  goalWeightKg: null,
};

test('a loss of 0.5 kg a week is 550 kcal a day under the expenditure', () => {
  expect(proposeTargets(INPUT)).toMatchObject({
    meanKcal: 2200,
    weeklyChangeKg: -0.5,
    limit: null,
  });
});

test('protein is 1.6 g per kg, fat is 30% of the energy and carbs are the rest', () => {
  expect(proposeTargets(INPUT).targets).toMatchObject({
    proteinTarget: 128,
    carbsTarget: 257,
    fatTarget: 73,
  });
});

test('protein is at most 25% of the energy', () => {
  expect(proposeTargets({ ...INPUT, weightKg: 150 }).targets.proteinTarget).toBe(138);
});

test.each([
  [{ expenditureKcal: 1500 }, 'minKcal', 1200],
  [{ expenditureKcal: 11_000 }, 'maxKcal', 10_000],
  [{ weeklyChangeKg: -1 }, 'lossRate', 1870],
  [{ weightKg: 58 }, 'bodyMassIndex', 2750],
  [{ weightKg: 60.5 }, 'bodyMassIndex', 2750],
  [{ weightKg: 62.34 }, 'bodyMassIndex', 2530],
  [{ goalWeightKg: 59 }, 'goalWeight', 2750],
])('%j meets the limit %s at %d kcal', (changes, limit, meanKcal) => {
  expect(proposeTargets({ ...INPUT, ...changes })).toMatchObject({ limit, meanKcal });
});

test('a gain is not limited under a body mass index of 18.5', () => {
  expect(proposeTargets({ ...INPUT, weightKg: 55, weeklyChangeKg: 0.5 })).toMatchObject({
    meanKcal: 3300,
    limit: null,
  });
});

test('there is no proposal under 18', () => {
  expect(proposeTargets({ ...INPUT, ageYears: 17.9 })).toBeNull();
});

test('a weekday pattern keeps its differences and the weekly total', () => {
  const { targets } = proposeTargets(INPUT, [1800, 1800, 1800, 1800, 1800, 2150, 2150]);

  expect(targets.targetsKcal).toEqual([2100, 2100, 2100, 2100, 2100, 2450, 2450]);
});

test('a fasting pattern is flattened until its low days reach 1,200 kcal', () => {
  const { targets } = proposeTargets(INPUT, [500, 2500, 2500, 500, 2500, 2500, 2500]);

  expect(targets.targetsKcal).toEqual([1200, 2600, 2600, 1200, 2600, 2600, 2600]);
});

test('a weekday without a target gets the mean', () => {
  const { targets } = proposeTargets(INPUT, [1800, 1800, 1800, 2000, 2000, 2000, 0]);

  expect(targets.targetsKcal).toEqual([2100, 2100, 2100, 2300, 2300, 2300, 2200]);
});

describe('for every adult, pace and weekday pattern', () => {
  const FLOATING_POINT_TOLERANCE = 1e-6;

  function generateTenths(min: number, max: number) {
    return fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
  }

  const inputs = fc.record({
    ageYears: fc.integer({ min: 18, max: 120 }),
    heightCm: fc.oneof(generateTenths(50, 275), generateTenths(150, 190)),
    weightKg: fc.oneof(generateTenths(20, 400), generateTenths(40, 80)),
    expenditureKcal: fc.oneof(generateTenths(0, 11_000), generateTenths(1_000, 3_000)),
    weeklyChangeKg: generateTenths(-3, 1),
    goalWeightKg: fc.option(generateTenths(20, 400)),
  });
  const patterns = fc.oneof(
    fc.constant([]),
    fc.array(fc.integer({ min: 0, max: 10_000 }), { minLength: 7, maxLength: 7 }),
  );

  function checkProposals(
    assertProposal: (proposal: TargetProposal, input: ProposalInput) => void,
  ) {
    const property = fc.property(inputs, patterns, (input, pattern) => {
      assertProposal(proposeTargets(input, pattern), input);
    });
    fc.assert(property, { seed: 7, numRuns: 5_000 });
  }

  function calculateWeeklyLossKg({ targets }: TargetProposal, { expenditureKcal }: ProposalInput) {
    // A target cannot exceed 10,000 kcal, so neither can the expenditure that it offsets.
    return (Math.min(expenditureKcal, 10_000) * 7 - sum(targets.targetsKcal)) / 7700;
  }

  test('no day is under 1,200 kcal', () => {
    checkProposals(({ targets }) => {
      expect(Math.min(...targets.targetsKcal)).toBeGreaterThanOrEqual(1200);
    });
  });

  test('the weekly loss is at most 1% of the body weight', () => {
    checkProposals((proposal, input) => {
      const lossShare = calculateWeeklyLossKg(proposal, input) / input.weightKg;
      expect(lossShare).toBeLessThanOrEqual(0.01 + FLOATING_POINT_TOLERANCE);
    });
  });

  test('twelve weeks of loss never end under a body mass index of 18.5', () => {
    checkProposals((proposal, input) => {
      const maxLossKg = Math.max(0, input.weightKg - 18.5 * (input.heightCm / 100) ** 2);
      const lossKg = 12 * calculateWeeklyLossKg(proposal, input);
      expect(lossKg).toBeLessThanOrEqual(maxLossKg + FLOATING_POINT_TOLERANCE);
    });
  });

  test('the macros hold the energy of the mean target, apart from rounding', () => {
    checkProposals(({ targets, meanKcal }) => {
      const macroKcal = 4 * targets.proteinTarget + 4 * targets.carbsTarget + 9 * targets.fatTarget;
      expect(Math.abs(macroKcal - meanKcal)).toBeLessThanOrEqual(8.5);
    });
  });

  test('the targets can be stored', () => {
    checkProposals(({ targets }) => {
      expect(targetSetSchema.safeParse(buildTargetSet(0, targets)).error).toBeUndefined();
    });
  });
});
