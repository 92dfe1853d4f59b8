import type { BaseUnit } from '../../domain/types';
import { convertToMetric } from '../../domain/units';

/** A unit of mass or volume. */
interface MeasureUnit {
  /** A regular expression for the unit's spellings in both languages. */
  source: string;
  baseUnit: BaseUnit;
  /** The size of the unit in `baseUnit`. */
  amount: number;
}

const GRAMS_PER_KILOGRAM = 1_000;

const MEASURE_UNITS: MeasureUnit[] = [
  { source: 'gramm?e?s?|gr?', baseUnit: 'g', amount: 1 },
  { source: 'kilo(?:gramm?)?s?|kg', baseUnit: 'g', amount: GRAMS_PER_KILOGRAM },
  { source: 'deka|dag', baseUnit: 'g', amount: 10 },
  { source: 'pfund', baseUnit: 'g', amount: 500 },
  { source: 'ounces?|unzen?|oz', baseUnit: 'g', amount: convertToMetric(1, 'oz') },
  { source: 'pounds?|lbs?', baseUnit: 'g', amount: convertToMetric(GRAMS_PER_KILOGRAM, 'lb') },
  { source: 'millilit(?:er|re)s?|ml', baseUnit: 'ml', amount: 1 },
  { source: 'cl', baseUnit: 'ml', amount: 10 },
  { source: 'dl', baseUnit: 'ml', amount: 100 },
  { source: 'lit(?:er|re)s?|l', baseUnit: 'ml', amount: 1_000 },
  { source: 'fluid ounces?|fl\\.? ?oz', baseUnit: 'ml', amount: convertToMetric(1, 'fl oz') },
];

export const MEASURE_UNIT_SOURCE = MEASURE_UNITS.map((unit) => unit.source).join('|');

export function findMeasureUnit(text: string): MeasureUnit | undefined {
  return MEASURE_UNITS.find(({ source }) => new RegExp(`^(?:${source})$`, 'i').test(text));
}
