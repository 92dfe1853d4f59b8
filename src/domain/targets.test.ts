import { buildTargetSet } from '../../test/builders';
import { calculateRemainingKcal, getTargetKcal } from './targets';

test('the target comes from the weekday of the date', () => {
  const targetSet = buildTargetSet(0, { targetsKcal: [2000, 1500, 0, 0, 0, 0, 0] });
  expect(getTargetKcal([targetSet], '2027-01-12')).toBe(1500);
});

test.each([
  ['before the first set', '2020-05-05', 2000],
  ['on the day before a change', '2027-01-11', 2000],
  ['on the day of a change', '2027-01-12', 1800],
])('the target history applies %s', (_, date, expected) => {
  const targetSets = [
    buildTargetSet(2000, { effectiveFrom: '2027-01-01' }),
    buildTargetSet(1800, { effectiveFrom: '2027-01-12' }),
  ];
  expect(getTargetKcal(targetSets, date)).toBe(expected);
});

test('the target is 0 before any is set', () => {
  expect(getTargetKcal([], '2027-01-12')).toBe(0);
});

test('a target of 0 has no remainder', () => {
  expect(calculateRemainingKcal(0, 200)).toBeNull();
});
