const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const PUNCTUATION_GROUPED_PATTERN = /^[1-9]\d{0,2}((,\d{3})+|(\.\d{3})+)$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;

/** Parses a non-negative number with a point or a comma as its decimal mark. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/**
 * Parses a kcal, g or ml value. Such values reach the thousands and never need three decimals,
 * so a separator before exactly three digits is digit grouping: `2,000` and `2.000` are 2000.
 */
export function parseGroupedNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (PUNCTUATION_GROUPED_PATTERN.test(trimmedText)) {
    return parseDecimal(trimmedText.replace(/[.,]/g, ''));
  }
  if (SPACE_GROUPED_PATTERN.test(trimmedText)) {
    return parseDecimal(trimmedText.replace(/[\s'’]/g, ''));
  }
  return parseDecimal(trimmedText);
}
