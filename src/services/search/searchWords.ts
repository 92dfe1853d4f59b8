import { normalizeSearchText } from '../../domain/searchText';
import type { Language } from '../../domain/types';

// A number, a run of letters, or one of the symbols that are searched as plain text.
const WORD_PATTERN = /\d+(?:\.\d+)?|[^\s\d.,;:!?()[\]/+*"„“”%_–—-]+|[%_"]/g;

const CONNECTOR_WORDS = new Set(
  'and n with in of on from the und mit im aus vom von der'.split(' '),
);

/** The first matching rule applies. The minimum lengths keep "Eis" apart from "Ei". */
const STEMMING_RULES: Record<Language, [pattern: RegExp, replacement: string][]> = {
  en: [
    [/^(.{3,})ies?$/, '$1y'],
    [/(ea|oa|al)ves$/, '$1f'],
    [/(ch|sh|ss|x)es?$/, '$1'],
    [/^(.{2,}[^s])s$/, '$1'],
  ],
  de: [
    [/eiern?$/, 'ei'],
    [/^(.{2,}el)n$/, '$1'],
    [/^(.{3,}?)(ern|e[mnrs]?)$/, '$1'],
    // The "s" of "Reis", "Keks" and "Lachs" is no plural ending, unlike that of "Kiwis".
    [/(eis|ais|eks|chs|us)$/, '$1'],
    [/^(.{2,}[^s])s$/, '$1'],
  ],
};

/** Splits `text` into words in which "ü", "ue" and "u" are equal, as are "1,5" and "1.5". */
export function splitWords(text: string): string[] {
  const foldedText = normalizeSearchText(text)
    .replace(/([aou])e/g, '$1')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/sosse/g, 'sauce')
    .replace(/&/g, ' and ')
    .replace(/'/g, '');
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Returns the form of `word` that its singular and plural share: "berry" for "berries". */
export function getStem(word: string, language: Language): string {
  const rule = STEMMING_RULES[language].find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

export function isConnectorWord(word: string): boolean {
  return CONNECTOR_WORDS.has(word);
}

export function isNumericWord(word: string): boolean {
  return /^[\d%]/.test(word);
}
