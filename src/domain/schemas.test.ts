import { buildFood, buildQuickEntry } from '../../test/builders';
import { entrySchema, foodSchema } from './schemas';

test.each(['brand', 'externalCode'])('an empty %s of a food is absent', (field) => {
  expect(foodSchema.parse(buildFood({ [field]: '' }))[field]).toBeNull();
});

test.each(['label', 'foodId', 'servingId'])('an empty %s of an entry is absent', (field) => {
  expect(entrySchema.parse(buildQuickEntry({ [field]: '' }))[field]).toBeNull();
});

test('a blank food name is rejected', () => {
  expect(() => foodSchema.parse(buildFood({ name: ' ' }))).toThrow('name');
});

test('more than 100 g of sugar in 100 g is rejected', () => {
  expect(() => foodSchema.parse(buildFood({ sugar100: 150 }))).toThrow('sugar100');
});

test('a quick entry above 10,000 kcal is rejected', () => {
  expect(() => entrySchema.parse(buildQuickEntry({ kcal: 10_001 }))).toThrow('kcal');
});
