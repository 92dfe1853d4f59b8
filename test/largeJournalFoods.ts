import { createOwnFood } from '../src/domain/foods';
import { roundHalfUp } from '../src/domain/rounding';
import type { FoodWithServings, Timestamp } from '../src/domain/types';

/** Returns a number from 0 up to 1. */
export type RandomSource = () => number;

// Name, then protein, carbs and fat per 100 base units, then the serving and the base unit.
const BASE_FOODS = [
  ['Rolled oats', 13, 59, 7, 'scoop', 30, 'g'],
  ['Früchte-Müsli', 10, 62, 6, 'bowl', 45, 'g'],
  ['Sourdough bread', 9, 48, 1.5, 'slice', 45, 'g'],
  ['Weißbrot', 8, 49, 3, 'Scheibe', 30, 'g'],
  ['Greek yogurt', 9, 4, 5, 'cup', 150, 'g'],
  ['Cottage cheese', 12, 3, 4, 'tub', 125, 'g'],
  ['Cheddar', 25, 1, 33, 'slice', 22, 'g'],
  ['Crème fraîche', 2.5, 3, 30, 'tablespoon', 15, 'g'],
  ['Chicken breast', 30, 0, 3.5, 'fillet', 120, 'g'],
  ['Smoked salmon', 21, 0, 10, 'pack', 80, 'g'],
  ['Tofu', 14, 2, 8, 'block', 100, 'g'],
  ['Scrambled eggs', 11, 1.5, 11, 'plate', 110, 'g'],
  ['Basmati rice', 3, 28, 0.4, 'cup', 150, 'g'],
  ['Spaghetti', 5.5, 30, 1, 'plate', 160, 'g'],
  ['Käsespätzle', 9, 22, 10, 'Portion', 150, 'g'],
  ['Lentil curry', 6, 14, 4, 'bowl', 220, 'g'],
  ['Tomato soup', 1.2, 6, 2, 'bowl', 250, 'ml'],
  ['Potato salad', 2, 14, 7, 'side', 120, 'g'],
  ['Hummus', 7, 12, 20, 'tablespoon', 25, 'g'],
  ['Banana chips', 2, 58, 30, 'handful', 20, 'g'],
  ['Apple sauce', 0.3, 17, 0.1, 'pot', 100, 'g'],
  ['Berry mix', 1, 8, 0.4, 'handful', 80, 'g'],
  ['Roasted almonds', 21, 6, 53, 'handful', 20, 'g'],
  ['Peanut butter', 26, 13, 49, 'tablespoon', 16, 'g'],
  ['Dark chocolate', 8, 34, 42, 'square', 10, 'g'],
  ['Protein bar', 32, 36, 13, 'bar', 45, 'g'],
  ['Orange juice', 0.7, 9, 0.2, 'glass', 200, 'ml'],
  ['Oat drink', 1, 6.5, 1.5, 'glass', 200, 'ml'],
  ['Caffè latte', 3, 4.5, 2, 'mug', 250, 'ml'],
] as const;

// The three list lengths have no common divisor, so 5,000 foods repeat no combination.
const VARIANTS = [
  'classic',
  'organic',
  'light',
  'homemade',
  'family pack',
  'extra fine',
  'unsweetened',
  'country style',
  'reduced salt',
  'high protein',
  'original recipe',
  'mild',
  'to go',
  'premium',
  'seasonal',
  'small batch',
  'natur',
];
const BRANDS = [
  null,
  'Alder Farm',
  'Mühlenhof',
  'Northfield',
  'Casa Verde',
  'Blue Kettle',
  'Gut Sonnau',
  'Harbor & Hill',
  'Petit Pré',
  'Daily Pantry',
  'Oakmere',
];

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

/** As long and as unordered as the app's ids, which determine file size and index cost. */
export function generateUuid(random: RandomSource): string {
  const generateHex = () =>
    Math.floor(random() * 2 ** 32)
      .toString(16)
      .padStart(8, '0');
  const digits = generateHex() + generateHex() + generateHex() + generateHex();
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function generateFood(
  index: number,
  createdAt: Timestamp,
  random: RandomSource,
): FoodWithServings {
  const [name, protein, carbs, fat, label, amount, baseUnit] = getCyclicItem(BASE_FOODS, index);
  const factor = 0.9 + random() * 0.2;
  const barcode = index % 3 === 2 ? String(2_000_000_000_000 + index) : null;
  const foodId = generateUuid(random);
  return {
    ...createOwnFood(foodId, `${name}, ${getCyclicItem(VARIANTS, index)}`),
    source: barcode ? 'online' : 'own',
    externalCode: barcode,
    brand: getCyclicItem(BRANDS, index),
    baseUnit,
    kcal100: roundHalfUp((4 * protein + 4 * carbs + 9 * fat) * factor),
    protein100: roundHalfUp(protein * factor, 1),
    carbs100: roundHalfUp(carbs * factor, 1),
    fat100: roundHalfUp(fat * factor, 1),
    sugar100: roundHalfUp(carbs * random() * 0.5, 1),
    fiber100: index % 4 === 0 ? null : roundHalfUp(carbs * random() * 0.15, 1),
    salt100: roundHalfUp(random(), 2),
    isFavorite: index % 100 === 0,
    deleted: index % 100 === 99,
    createdAt,
    updatedAt: createdAt,
    servings: [
      { id: generateUuid(random), foodId, label, amount, isDefault: true },
      { id: generateUuid(random), foodId, label: `100 ${baseUnit}`, amount: 100, isDefault: false },
    ],
  };
}
