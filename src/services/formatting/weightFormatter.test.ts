import { buildWeight } from '../../../test/builders';
import { createSeededStore } from '../../../test/seedData';
import { listWeightsInRange } from '../../database/weightRepository';
import { addDays, SUPPORTED_DATE_RANGE } from '../../domain/dates';
import { getBodyWeightRule, parseByRule } from '../../domain/numberRules';
import { createFormatter } from './formatter';

const metric = createFormatter('en-US', 'metric');
const imperial = createFormatter('en-US', 'imperial');

test('every value from 44.1 to 881.8 lb is stored and displays as it was typed', async () => {
  const texts = Array.from({ length: 8378 }, (_, index) => ((441 + index) / 10).toFixed(1));
  const { database } = await createSeededStore({
    weights: texts.map((text, index) =>
      buildWeight(addDays('2000-01-01', index), parseByRule(text, getBodyWeightRule('imperial'))),
    ),
  });
  const weights = await listWeightsInRange(database, SUPPORTED_DATE_RANGE);

  expect([texts[0], texts.at(-1)]).toEqual(['44.1', '881.8']);
  expect(weights.map(({ weightKg }) => imperial.formatWeightValue(weightKg))).toEqual(texts);
});

test('a whole number keeps its decimal', () => {
  expect(createFormatter('de-DE', 'metric').formatWeight(75)).toBe('75,0 kg');
});

test.each([
  [75.04, 75.06, '+0.1'],
  [75.14, 75.06, '0.0'],
  [75.1, 74.8, '−0.3'],
])('the change from %d to %d kg agrees with the displayed weights: %s', (earlier, later, text) => {
  expect(metric.formatWeightChange(earlier, later)).toBe(text);
});

test('the change from 165.3 to 165.6 lb is 0.3, although 0.1 kg is 0.2 lb', () => {
  expect(imperial.formatWeightChange(75, 75.1)).toBe('+0.3');
});
