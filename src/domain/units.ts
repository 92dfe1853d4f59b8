import type { BaseUnit, UnitSystem } from './types';

const METRIC_VALUE_PER_UNIT = {
  g: 1,
  ml: 1,
  kg: 1,
  cm: 1,
  oz: 28.3495,
  'fl oz': 29.5735,
  lb: 0.45359237,
  in: 2.54,
} as const;

export type Unit = keyof typeof METRIC_VALUE_PER_UNIT;
type MetricUnit = BaseUnit | 'kg' | 'cm';

const IMPERIAL_UNITS: Record<MetricUnit, Unit> = { g: 'oz', ml: 'fl oz', kg: 'lb', cm: 'in' };

/** Returns the unit in which values stored in `metricUnit` are shown and typed. */
export function getDisplayUnit(metricUnit: MetricUnit, unitSystem: UnitSystem): Unit {
  return unitSystem === 'imperial' ? IMPERIAL_UNITS[metricUnit] : metricUnit;
}

export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_VALUE_PER_UNIT[unit];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_VALUE_PER_UNIT[unit];
}

/** Returns the amount in base units that nutrients are stated for: 100 g or ml, or 1 oz or fl oz. */
export function getReferenceAmount(baseUnit: BaseUnit, unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? convertToMetric(1, IMPERIAL_UNITS[baseUnit]) : 100;
}
