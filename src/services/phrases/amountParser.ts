import { findServingUnit, type ServingUnit } from '../catalog/servingUnits';
import { findMeasureUnit, MEASURE_UNIT_SOURCE } from './measureUnits';
import { NUMBER_WORD_SOURCE, NUMERAL_SOURCE, parseQuantity } from './quantityParser';
import { findTypedServingUnit } from './servingWords';

/** One way to divide a text into a quantity, a unit and a food. */
export interface TypedAmount {
  /** Null for a malformed number, such as "1.2.3". */
  quantity: number | null;
  /** As typed. Null for a count, as in "2 eggs". */
  unitText: string | null;
  foodText: string;
}

/** Unlike "egg" or "pizza", these units rarely start a food's name. */
const CONTAINER_UNITS: ServingUnit[] = [
  'cup',
  'glass',
  'slice',
  'piece',
  'tbsp',
  'tsp',
  'can',
  'bottle',
  'pot',
  'bowl',
  'handful',
];

const QUANTITY = `(${NUMERAL_SOURCE}|(?:${NUMBER_WORD_SOURCE})(?= ))`;
const OPTIONAL_OF = '(?:of (?:an? )?)?';

const LEADING_MEASURE_PATTERN = new RegExp(
  `^${QUANTITY} ?(${MEASURE_UNIT_SOURCE})\\.?(?: ${OPTIONAL_OF}(.+))?$`,
  'i',
);
const LEADING_COUNT_PATTERN = new RegExp(`^${QUANTITY}(?: ?[x×])? ${OPTIONAL_OF}([^%].*)$`, 'i');
const LEADING_WORD_PATTERN = new RegExp(`^([^ ]+?)\\.? ${OPTIONAL_OF}(.+)$`, 'i');
const TRAILING_UNIT_PATTERN = new RegExp(
  `^(.+?),? \\(?(${NUMERAL_SOURCE}) ?(${MEASURE_UNIT_SOURCE}|[^\\d .)]+)\\.?\\)?$`,
  'i',
);
const TRAILING_COUNT_PATTERN = new RegExp(
  `^(.+?) (?:[x×] ?(${NUMERAL_SOURCE})|(${NUMERAL_SOURCE}) ?[x×])$`,
  'i',
);

function isKnownUnit(text: string): boolean {
  return (findMeasureUnit(text) ?? findTypedServingUnit(text)) !== undefined;
}

/** Such a word can be the user's own serving ("2 jars oats") or part of a name ("1 oat milk"). */
export function hasUnknownUnit({ unitText }: TypedAmount): boolean {
  return unitText !== null && !isKnownUnit(unitText);
}

function createReading(
  quantityText = '',
  unitText: string | null = null,
  foodText = '',
): TypedAmount {
  // Only grams and milliliters reach the thousands: "1,500 l" is one and a half liters.
  const allowsGrouping = unitText !== null && findMeasureUnit(unitText)?.amount === 1;
  return { quantity: parseQuantity(quantityText, allowsGrouping), unitText, foodText };
}

/** After a number, the next word is a unit in "2 slices bread" and not in "2 fried eggs". */
function listLeadingReadings(text: string): TypedAmount[] {
  const measureMatch = LEADING_MEASURE_PATTERN.exec(text);
  if (measureMatch) return [createReading(measureMatch[1], measureMatch[2], measureMatch[3])];
  const [, quantityText, remainder] = LEADING_COUNT_PATTERN.exec(text) ?? [];
  if (remainder === undefined) return [];
  const countReading = createReading(quantityText, null, remainder);
  const [, unitText, foodText] = LEADING_WORD_PATTERN.exec(remainder) ?? [];
  if (unitText === undefined) return [countReading];
  const unitReading = createReading(quantityText, unitText, foodText);
  return findTypedServingUnit(unitText) ? [unitReading, countReading] : [countReading, unitReading];
}

/** "glass of milk" is one glass. */
function listUnitOnlyReadings(text: string): TypedAmount[] {
  const [, unitText = '', foodText] = LEADING_WORD_PATTERN.exec(text) ?? [];
  const unit = findServingUnit(unitText);
  return unit && CONTAINER_UNITS.includes(unit) ? [createReading('1', unitText, foodText)] : [];
}

/** A number after the food needs a known unit, because "Flour 405" is a name. */
function listTrailingReadings(text: string): TypedAmount[] {
  const countMatch = TRAILING_COUNT_PATTERN.exec(text);
  if (countMatch) return [createReading(countMatch[2] ?? countMatch[3], null, countMatch[1])];
  const [, foodText, quantityText, unitText] = TRAILING_UNIT_PATTERN.exec(text) ?? [];
  return unitText && isKnownUnit(unitText) ? [createReading(quantityText, unitText, foodText)] : [];
}

/** Lists the readings of `text`, the most likely first. Its words are separated by single spaces. */
export function listAmountReadings(text: string): TypedAmount[] {
  return [
    ...listLeadingReadings(text),
    ...listTrailingReadings(text),
    ...listUnitOnlyReadings(text),
  ];
}
