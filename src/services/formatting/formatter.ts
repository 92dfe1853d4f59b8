import type { UnitSystem } from '../../domain/types';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createMeasurementFormatter, type MeasurementFormatter } from './measurementFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { createWeightFormatter, type WeightFormatter } from './weightFormatter';

export type Formatter = NumberFormatter & DateFormatter & MeasurementFormatter & WeightFormatter;

export function createFormatter(localeTag: string, unitSystem: UnitSystem): Formatter {
  const numberFormatter = createNumberFormatter(localeTag);
  return {
    ...numberFormatter,
    ...createDateFormatter(localeTag),
    ...createMeasurementFormatter(numberFormatter, unitSystem),
    ...createWeightFormatter(numberFormatter, unitSystem),
  };
}
