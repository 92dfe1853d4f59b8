import { TODAY } from '../../test/builders';
import { getWeightChartRange, selectInitialPeriod } from './trailingPeriods';

test.each([
  ['2027-01-01', TODAY, 30],
  ['2026-01-01', TODAY, 90],
  ['2026-01-01', '2026-06-01', 'all'],
])('weights from %s to %s open the chart on the period %s', (startDate, endDate, expected) => {
  expect(selectInitialPeriod({ startDate, endDate }, TODAY)).toBe(expected);
});

test.each([
  ['2020-03-01', '2020-03-01'],
  [TODAY, '2027-01-06'],
])('with a first weight on %s, the period "all" starts on %s', (firstDate, startDate) => {
  const range = getWeightChartRange('all', { startDate: firstDate, endDate: TODAY }, TODAY);

  expect(range).toEqual({ startDate, endDate: TODAY });
});
