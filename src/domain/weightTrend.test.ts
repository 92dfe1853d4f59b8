import { buildWeight } from '../../test/builders';
import { buildLinearWeights } from '../../test/weightSeries';
import { calculateTrendPoints, calculateWeeklyRate, selectRatePoints } from './weightTrend';

function buildPoints(weightsByDate: Record<string, number>) {
  const weights = Object.entries(weightsByDate).map(([date, kg]) => buildWeight(date, kg));
  return calculateTrendPoints(weights);
}

describe('calculateTrendPoints', () => {
  test('starts at the first weight', () => {
    expect(buildPoints({ '2027-01-01': 80 })).toEqual([
      { date: '2027-01-01', weightKg: 80, trendKg: 80 },
    ]);
  });

  test.each([
    ['2027-01-02', 79],
    ['2027-01-03', 78.1],
    ['2027-01-08', 74.782969],
    ['2028-01-01', 70],
  ])('after 80 kg on 2027-01-01, 70 kg on %s gives a trend of %d kg', (date, expectedKg) => {
    expect(buildPoints({ '2027-01-01': 80, [date]: 70 })[1].trendKg).toBeCloseTo(expectedKg, 6);
  });
});

describe('calculateWeeklyRate', () => {
  test('is exact from the first week of a steady change', () => {
    expect(calculateWeeklyRate(buildLinearWeights({ dayCount: 7 }))).toBeCloseTo(-0.7, 9);
  });

  test('is null for less than a week of weights', () => {
    expect(calculateWeeklyRate(buildLinearWeights({ dayCount: 6 }))).toBeNull();
  });

  test('follows the dates of unevenly spaced weights', () => {
    const points = buildPoints({ '2027-01-01': 70, '2027-01-02': 70.1, '2027-01-21': 72 });

    expect(calculateWeeklyRate(points)).toBeCloseTo(0.7, 9);
  });
});

describe('selectRatePoints', () => {
  test('selects the last 30 days', () => {
    const points = selectRatePoints(calculateTrendPoints(buildLinearWeights({ dayCount: 90 })));

    expect([points[0].date, points.length]).toEqual(['2026-12-14', 30]);
  });

  test('keeps the older points of someone who weighs once a month', () => {
    const points = buildPoints({ '2026-11-01': 80, '2026-12-01': 79, '2027-01-01': 78 });

    expect(selectRatePoints(points)).toHaveLength(3);
  });
});
