import {
  EMPTY_NUMBER_INPUT,
  getFieldValue,
  type NumberInput,
  type NumberRule,
} from '../../domain/numberRules';
import { roundHalfUp } from '../../domain/rounding';

export const UNKNOWN_VALUE_TEXT = '–';

const MINUS_SIGN = '−';

export interface NumberFormatter {
  /** Null is shown as a dash. */
  formatNumber(
    value: number | null,
    maxFractionDigits?: number,
    minFractionDigits?: number,
  ): string;
  /** Prefills a number field: converted to the rule's unit, without digit grouping. */
  createNumberInput(metricValue: number | null, rule: NumberRule): NumberInput;
}

export function createNumberFormatter(localeTag: string): NumberFormatter {
  // Constructing an Intl format is slow on Hermes, so each one is built once.
  const formats = new Map<string, Intl.NumberFormat>();

  function getFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? new Intl.NumberFormat(localeTag, options);
    formats.set(key, format);
    return format;
  }

  return {
    formatNumber(value, maximumFractionDigits = 0, minimumFractionDigits = 0) {
      if (value === null) return UNKNOWN_VALUE_TEXT;
      return getFormat({ maximumFractionDigits, minimumFractionDigits })
        .format(roundHalfUp(value, maximumFractionDigits))
        .replace('-', MINUS_SIGN);
    },
    createNumberInput(metricValue, rule) {
      if (metricValue === null) return EMPTY_NUMBER_INPUT;
      const format = getFormat({ maximumFractionDigits: rule.fractionDigits, useGrouping: false });
      const text = format.format(getFieldValue(metricValue, rule));
      return { text, prefill: { text, value: metricValue } };
    },
  };
}
