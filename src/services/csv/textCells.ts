import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { normalizeSearchText } from '../../domain/searchText';
import { truncateText } from '../../domain/text';

const KEYWORD_SEPARATOR_PATTERN = /[\s\0"#()*,./:;[\]_-]+/g;
const BLANK_PATTERN = /[\s\0-\x1f\x7f]+/g;

// Leading apostrophes are part of the pattern, so that escaping is reversible for `'=1` too.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** Removes case, diacritics and punctuation: `Gewicht [KG]` becomes `gewicht kg`. */
export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text.normalize('NFKC')).replace(KEYWORD_SEPARATOR_PATTERN, ' ').trim();
}

/** Returns `text` as a single line that fits an entry's label. */
export function normalizeLabel(text: string): string {
  const line = text.normalize('NFC').replace(BLANK_PATTERN, ' ').trimStart();
  return truncateText(line, MAX_TEXT_LENGTHS.name);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
