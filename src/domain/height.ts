import { isInRange, NUMBER_RANGES } from './limits';
import { parseDecimal } from './numberInput';
import { roundHalfUp } from './rounding';
import { convertFromMetric, convertToMetric } from './units';

const INCHES_PER_FOOT = 12;

export const HEIGHT_FRACTION_DIGITS = 1;

/** The allowed heights in cm, rounded inward to whole inches so that both ends are accepted. */
export const WHOLE_INCH_HEIGHT_RANGE = {
  min: convertToMetric(Math.ceil(convertFromMetric(NUMBER_RANGES.heightCm.min, 'in')), 'in'),
  max: convertToMetric(Math.floor(convertFromMetric(NUMBER_RANGES.heightCm.max, 'in')), 'in'),
};

/** Rounds before it splits, so that 182.85 cm is 6 ft 0 in and not 5 ft 12 in. */
export function splitIntoFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundHalfUp(convertFromMetric(heightCm, 'in'), HEIGHT_FRACTION_DIGITS);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundHalfUp(totalInches % INCHES_PER_FOOT, HEIGHT_FRACTION_DIGITS),
  };
}

/**
 * Returns the height in cm, or null if it is invalid. An empty text counts as 0. `feetText` must
 * be a whole number: "5.10" usually means 5 ft 10 in, but would be read as 5 ft 1.2 in.
 */
export function parseFeetAndInches(feetText: string, inchesText: string): number | null {
  const feet = parseDecimal(feetText.trim() || '0');
  const inches = parseDecimal(inchesText.trim() || '0');
  if (feet === null || inches === null || !Number.isInteger(feet)) return null;
  const heightCm = convertToMetric(feet * INCHES_PER_FOOT + inches, 'in');
  return isInRange(heightCm, NUMBER_RANGES.heightCm) ? heightCm : null;
}
