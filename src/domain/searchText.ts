const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const UMLAUT_PATTERN = /([aou])\u0308/gi;
const TRANSLITERATED_UMLAUT_PATTERN = /([aou])e/g;

/** Letters that Unicode does not decompose. */
const LETTER_SPELLINGS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** Removes case and diacritics, and unifies apostrophes: "MÜSLI" becomes "musli". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS_PATTERN, '')
    .replace(/[ßæœøł]/g, (letter) => LETTER_SPELLINGS[letter] ?? letter)
    .replace(/[‘’]/g, "'");
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/**
 * Builds the stored text that search terms are matched against. It holds each spelling of an
 * umlaut, so "musli" and "muesli" both occur in the result for "Müsli" and for "Muesli".
 */
export function buildSearchColumn(text: string): string {
  const normalizedText = normalizeSearchText(text);
  const spellings = new Set([
    normalizedText,
    normalizeSearchText(text.normalize('NFD').replace(UMLAUT_PATTERN, '$1e')),
    normalizedText.replace(TRANSLITERATED_UMLAUT_PATTERN, '$1'),
  ]);
  return [...spellings].join('\n');
}
