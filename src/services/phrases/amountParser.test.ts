import { listAmountReadings } from './amountParser';

test.each([
  ['2 eggs', 2, null, 'eggs'],
  ['2x egg', 2, null, 'egg'],
  ['egg x2', 2, null, 'egg'],
  ['1,5 Bananen', 1.5, null, 'Bananen'],
  ['1/2 avocado', 0.5, null, 'avocado'],
  ['1 1/2 cups of milk', 1.5, 'cups', 'milk'],
  ['1½ Scheiben Brot', 1.5, 'Scheiben', 'Brot'],
  ['half an apple', 0.5, null, 'apple'],
  ['eine halbe Banane', 0.5, null, 'Banane'],
  ['zwei Eier', 2, null, 'Eier'],
  ['30g oats', 30, 'g', 'oats'],
  ['oats 30 g', 30, 'g', 'oats'],
  ['0,2 l Milch', 0.2, 'l', 'Milch'],
  ['8 fl oz juice', 8, 'fl oz', 'juice'],
  ['1,000 g rice', 1000, 'g', 'rice'],
  ['1,500 l Wasser', 1.5, 'l', 'Wasser'],
  ['2 lemons', 2, null, 'lemons'],
  ['glass of milk', 1, 'glass', 'milk'],
  ['1.2.3 g oats', null, 'g', 'oats'],
])('"%s" has the quantity %p and the unit %p', (text, quantity, unitText, foodText) => {
  expect(listAmountReadings(text)[0]).toEqual({ quantity, unitText, foodText });
});

test.each(['Milch 1,5%', '2% milk', '1,5 % Milch', 'Flour 405', '7up', 'apple', 'egg noodles'])(
  '"%s" has no amount',
  (text) => {
    expect(listAmountReadings(text)).toEqual([]);
  },
);
