import { calculateBodyMassIndex, getBodyMassCategory } from './bodyMassIndex';

test('the body mass index is the weight divided by the squared height in meters', () => {
  expect(calculateBodyMassIndex(70, 175)).toBeCloseTo(22.857, 3);
});

test.each([
  [18.4, 'underweight'],
  [18.5, 'normal'],
  [24.9, 'normal'],
  [25, 'overweight'],
  [29.9, 'overweight'],
  [30, 'obese'],
])('a body mass index of %d is in the category %s', (bodyMassIndex, expectedCategory) => {
  expect(getBodyMassCategory(bodyMassIndex)).toBe(expectedCategory);
});

test('the category follows the value displayed at one decimal', () => {
  expect(getBodyMassCategory(24.96)).toBe('overweight');
});
