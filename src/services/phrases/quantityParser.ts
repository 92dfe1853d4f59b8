import { parseDecimal, parseGroupedNumber } from '../../domain/numberInput';

const FRACTION_CHARACTERS = '½⅓⅔¼¾';

/** Longer expressions come before the ones that they start with. */
const NUMBER_WORDS: [pattern: string, value: number][] = [
  ['anderthalb', 1.5],
  ['half an?|(?:a )?half|(?:eine?n? )?halbe[nrs]?', 0.5],
  ['a quarter|(?:eine? )?viertel', 0.25],
  ['an?|one|eine?n?', 1],
  ['two|zwei', 2],
  ['three|drei', 3],
  ['four|vier', 4],
  ['five|fünf|fuenf', 5],
  ['six|sechs', 6],
  ['seven|sieben', 7],
  ['eight|acht', 8],
  ['nine|neun', 9],
  ['ten|zehn', 10],
];

const NUMBER_WORD_PATTERNS = NUMBER_WORDS.map(([source, value]) => ({
  pattern: new RegExp(`^(?:${source})$`, 'i'),
  value,
}));

export const NUMBER_WORD_SOURCE = NUMBER_WORDS.map(([source]) => source).join('|');

export const WHOLE_NUMBER_SOURCE = `(?:\\d+|${NUMBER_WORD_SOURCE})`;
export const HALF_SOURCE = '(?:a half|1/2|½)';

const PLUS_HALF_SOURCE = `(?: and ${HALF_SOURCE}|einhalb)`;
const MIXED_NUMBER_PATTERN = new RegExp(`^(${WHOLE_NUMBER_SOURCE})${PLUS_HALF_SOURCE}$`, 'i');

export const NUMERAL_SOURCE = [
  `${WHOLE_NUMBER_SOURCE}${PLUS_HALF_SOURCE}`, // "2 and a half"
  '\\d{1,2} \\d{3}(?= ?(?:g|ml)\\b)', // "1 000" before g or ml
  '(?:\\d+ )?\\d+/\\d+', // "1 1/2"
  `(?:\\d+ ?)?[${FRACTION_CHARACTERS}]`, // "1½"
  '[.,]?\\d+(?:[.,]\\d+)*', // "0,2"
].join('|');

function parseMixedNumber(text: string): number | null {
  const wholeText = MIXED_NUMBER_PATTERN.exec(text)?.[1];
  const wholeNumber = wholeText === undefined ? null : parseQuantity(wholeText, false);
  return wholeNumber === null ? null : wholeNumber + 0.5;
}

function parseFraction(text: string): number | null {
  // NFKD writes "½" as 1, a fraction slash and 2.
  const expandedText = text.replace(new RegExp(` ?([${FRACTION_CHARACTERS}])`), ' $1');
  const match = /^(?:(\d*) )?(\d+)[/⁄](\d+)$/.exec(expandedText.normalize('NFKD'));
  return match && Number(match[1] ?? 0) + Number(match[2]) / Number(match[3]);
}

/** Parses a decimal, a fraction or a number word. With `allowsGrouping`, "1,000" is 1000. */
export function parseQuantity(text: string, allowsGrouping: boolean): number | null {
  return (
    (allowsGrouping ? parseGroupedNumber(text) : parseDecimal(text)) ??
    parseFraction(text) ??
    parseMixedNumber(text) ??
    NUMBER_WORD_PATTERNS.find(({ pattern }) => pattern.test(text))?.value ??
    null
  );
}
