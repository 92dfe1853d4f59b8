import { buildTargetPath } from './caloriePaths';
import { createChartScales, findNearestIndex } from './chartScales';

// Ten days of 10 points each, between insets of 6.
const scales = createChartScales(
  { startDate: '2027-01-01', endDate: '2027-01-10' },
  [0, 3000],
  112,
);

function getDayRange(date: string) {
  return { startDate: date, endDate: date };
}

test('the x-axis is proportional to time', () => {
  const dates = ['2027-01-01', '2027-01-02', '2027-01-10'];

  expect(dates.map((date) => scales.getExtent(getDayRange(date)).center)).toEqual([11, 21, 101]);
});

test('a position in a gap selects the nearest item', () => {
  expect(findNearestIndex([11, 21, 101], 55)).toBe(1);
});

test('the target line steps between adjacent days and breaks over a day without a target', () => {
  const steps = [
    { ...getDayRange('2027-01-01'), targetKcal: 2000 },
    { ...getDayRange('2027-01-02'), targetKcal: 1500 },
    { ...getDayRange('2027-01-04'), targetKcal: 1500 },
  ];

  expect(buildTargetPath(steps, scales).replace(/[^A-Z]/g, '')).toBe('MHLHMH');
});
