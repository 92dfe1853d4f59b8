import { parseDecimal, parseGroupedNumber } from '../../domain/numberInput';

const FRACTION_CHARACTERS = '½⅓⅔¼¾';

/** Longer expressions come before the ones that they start with. */
const NUMBER_WORDS: [pattern: string, value: number][] = [
  ['one and a half|anderthalb|eineinhalb', 1.5],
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

/** Matches "1 1/2", "1½", "0,2" and ".5". */
export const NUMERAL_SOURCE = `(?:\\d+ )?\\d+/\\d+|(?:\\d+ ?)?[${FRACTION_CHARACTERS}]|[.,]?\\d+(?:[.,]\\d+)*`;

export const NUMBER_WORD_SOURCE = NUMBER_WORDS.map(([source]) => source).join('|');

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
    NUMBER_WORD_PATTERNS.find(({ pattern }) => pattern.test(text))?.value ??
    null
  );
}
