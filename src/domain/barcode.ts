import { MAX_TEXT_LENGTHS } from './limits';

const MIN_SIGNIFICANT_DIGIT_COUNT = 4;
const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

/**
 * Returns the normal form of a barcode, which is the one Open Food Facts uses: leading zeros are
 * removed, then the code is padded to 8 or 13 digits. Returns null if `text` is not a barcode.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '').replace(/^0+/, '');
  const hasValidLength =
    digits.length >= MIN_SIGNIFICANT_DIGIT_COUNT && digits.length <= MAX_TEXT_LENGTHS.barcode;
  if (!hasValidLength || !/^\d+$/.test(digits)) return null;
  return digits.padStart(digits.length <= EAN_8_LENGTH ? EAN_8_LENGTH : EAN_13_LENGTH, '0');
}
