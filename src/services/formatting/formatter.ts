import type { UnitSystem } from '../../domain/types';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createMeasurementFormatter, type MeasurementFormatter } from './measurementFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export type Formatter = NumberFormatter & DateFormatter & MeasurementFormatter;

export function createFormatter(localeTag: string, unitSystem: UnitSystem): Formatter {
  const numberFormatter = createNumberFormatter(localeTag);
  return {
    ...numberFormatter,
    ...createDateFormatter(localeTag),
    ...createMeasurementFormatter(numberFormatter, unitSystem),
  };
}
