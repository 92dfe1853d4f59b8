import type { SkipReason } from './history';
import { findUnit, type CellUnit } from './unitNames';

export type DecimalMark = '.' | ',';

const MAX_NUMBER_LENGTH = 40;
const MISSING_VALUE_PATTERN = /^([-–—]*|#?n\/?a|nan|null|none)$/;
const NUMBER_PATTERN = /^([-+−]?)([\d.,][\d.,'’ ]*?)(e[-+]?\d+)? ?([^\d.,'’ ]\D*)?$/;

/** The digits of a number under each decimal mark, with optional grouping. */
const DIGIT_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d*))?$/,
};

export interface NumberCell {
  /** The value under each decimal mark, or null where the cell is not a number under it. */
  readings: Record<DecimalMark, number | null>;
  /** A unit written after the number. */
  unit: CellUnit | undefined;
}

export function parseNumberCell(cell: string): NumberCell | SkipReason {
  if (cell.length > MAX_NUMBER_LENGTH) return 'invalidNumber';
  const text = cell.normalize('NFKC').toLowerCase();
  if (MISSING_VALUE_PATTERN.test(text)) return 'missingValue';
  const [, sign, digits = '', exponent = '', unitName] = NUMBER_PATTERN.exec(text) ?? [];
  if (!/\d/.test(digits)) return 'invalidNumber';

  function getReading(decimalMark: DecimalMark): number | null {
    const [, integerPart, fractionPart = ''] = DIGIT_PATTERNS[decimalMark].exec(digits) ?? [];
    const integerDigits = integerPart?.replace(/\D/g, '');
    // The mantissa of `1.030E+03` has no digit grouping.
    if (integerPart === undefined || (exponent && integerDigits !== integerPart)) return null;
    const magnitude = Number(`${integerDigits}.${fractionPart}${exponent}`);
    return sign && sign !== '+' ? -magnitude : magnitude;
  }

  const readings = { '.': getReading('.'), ',': getReading(',') };
  if (readings['.'] === null && readings[','] === null) return 'invalidNumber';
  const unit = unitName ? findUnit(unitName) : undefined;
  return unitName && !unit ? 'invalidNumber' : { readings, unit };
}

/** `12.5` and `1.020,5` prove a decimal mark; `12` and `1,020` do not. */
export function findProvenDecimalMark({ readings }: NumberCell): DecimalMark | undefined {
  if (readings[','] === null) return '.';
  return readings['.'] === null ? ',' : undefined;
}

/** Lists the distinct values that `cell` may mean, smallest first: `1,020` is 1.02 or 1020. */
export function listReadings({ readings }: NumberCell): number[] {
  const values = [...new Set(Object.values(readings))].filter((value) => value !== null);
  return values.sort((first, second) => first - second);
}
