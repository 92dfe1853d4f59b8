import { TODAY } from '../../test/builders';
import { projectGoal } from './goalProjection';

/** Two points a week apart; the trend ends at 75 kg on `TODAY`. */
function projectFromRate({
  weeklyRateKg,
  trendChangeKg = weeklyRateKg,
  goalWeightKg,
  today = TODAY,
}) {
  const firstPoint = {
    date: '2027-01-05',
    weightKg: 75 - weeklyRateKg,
    trendKg: 75 - trendChangeKg,
  };
  const latestPoint = { date: TODAY, weightKg: 75, trendKg: 75 };
  return projectGoal({ latestPoint, ratePoints: [firstPoint, latestPoint], goalWeightKg, today });
}

test.each([
  [-0.5, 72, '2027-02-23'],
  [0.25, 76, '2027-02-09'],
])('at %d kg a week, a goal of %d kg is projected for %s', (weeklyRateKg, goalWeightKg, date) => {
  expect(projectFromRate({ weeklyRateKg, goalWeightKg })).toEqual({ status: 'projected', date });
});

test.each([
  ['moves away from the goal', { weeklyRateKg: 0.5 }],
  ['is steady', { weeklyRateKg: -0.04 }],
  ['still rises while the weights fall', { weeklyRateKg: -0.5, trendChangeKg: 0.3 }],
])('there is no date if the trend %s', (_description, rates) => {
  expect(projectFromRate({ ...rates, goalWeightKg: 72 })).toEqual({
    status: 'notApproaching',
    distanceKg: 3,
  });
});

test('a trend within 0.2 kg of the goal has reached it', () => {
  expect(projectFromRate({ weeklyRateKg: -0.5, goalWeightKg: 74.9 }).status).toBe('reached');
});

test('there is no date beyond two years', () => {
  expect(projectFromRate({ weeklyRateKg: -0.1, goalWeightKg: 60 }).status).toBe('distant');
});

test.each([
  ['the latest weight is over 30 days old', { goalWeightKg: 65, today: '2027-02-12' }],
  ['the projected date has passed', { goalWeightKg: 74.5, today: '2027-01-25' }],
])('a date needs new weights if %s', (_description, options) => {
  expect(projectFromRate({ weeklyRateKg: -0.5, ...options }).status).toBe('needsWeights');
});
