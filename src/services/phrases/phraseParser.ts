import type { SearchHit } from '../search/indexTypes';
import type { LocalFoodIndex, LocalHits } from '../search/LocalFoodIndex';
import { splitWords } from '../search/searchWords';
import { hasUnknownUnit, listAmountReadings, type TypedAmount } from './amountParser';
import { HALF_SOURCE, WHOLE_NUMBER_SOURCE } from './quantityParser';

/** The text that describes one food, with the hits for its `foodText`. */
export interface PhrasePart extends LocalHits {
  text: string;
  amount: TypedAmount | null;
  foodText: string;
}

// The "and" of "two and a half" joins no foods.
const AND_SOURCE = `(?<!\\b${WHOLE_NUMBER_SOURCE} )and|and(?! ${HALF_SOURCE})`;

// A comma between two digits is a decimal mark.
const SEPARATOR_PATTERN = new RegExp(
  `((?:,? (?:${AND_SOURCE}|und|with|mit|plus|&)(?: |$)| ?[;+] ?| ?,(?!\\d) ?|(?<=[^\\d ]),)+)`,
  'i',
);

function hasHit(part: PhrasePart, predicate: (hit: SearchHit) => boolean = () => true): boolean {
  return part.storedHits.some(predicate) || part.catalogHits.some(predicate);
}

function hasCompleteHit(part: PhrasePart): boolean {
  return hasHit(part, (hit) => hit.isComplete && hit.accuracy !== 'partial');
}

/** Selects the first reading that names a food, else the first that finds any. */
function parseAmountPart(text: string, foodIndex: LocalFoodIndex): PhrasePart | undefined {
  const parts: PhrasePart[] = [];
  for (const amount of listAmountReadings(text)) {
    if (hasUnknownUnit(amount) && parts.some((part) => hasHit(part))) continue;
    const { foodText } = amount;
    const part = { text, amount, foodText, ...foodIndex.findHits(foodText) };
    if (hasCompleteHit(part)) return part;
    parts.push(part);
  }
  return parts.find((part) => hasHit(part)) ?? parts[0];
}

/** Reads `text` as one food with an optional amount. */
export function parsePart(text: string, foodIndex: LocalFoodIndex): PhrasePart {
  const amountPart = parseAmountPart(text, foodIndex);
  if (amountPart) {
    // In "7 grain bread", the number belongs to a name.
    const isName = foodIndex
      .listLiteralMatches(text)
      .some((match) => match.isComplete || !hasCompleteHit(amountPart));
    if (!isName) return amountPart;
  }
  return { text, amount: null, foodText: text, ...foodIndex.findHits(text) };
}

/** Returns both parts as one if `separator` is inside the description of a single food. */
function joinParts(
  firstPart: PhrasePart,
  separator: string,
  secondPart: PhrasePart,
  foodIndex: LocalFoodIndex,
): PhrasePart | null {
  const text = firstPart.text + separator + secondPart.text;
  if (secondPart.amount) {
    // "oats, 30 g"
    return !firstPart.amount && secondPart.foodText === '' ? parsePart(text, foodIndex) : null;
  }
  const foodText = firstPart.foodText + separator + secondPart.text;
  if (hasHit(secondPart, (hit) => hit.isComplete || hit.matchesHead)) {
    // "mac and cheese" is a name, but "banana, bread" is not "Banana bread".
    const isConnector = splitWords(separator).length > 0;
    const isName = foodIndex
      .listLiteralMatches(foodText)
      .some((match) => match.isComplete && (isConnector || match.text.includes(separator)));
    if (!isName) return null;
  }
  // The second part may also only qualify the first: "Rice, cooked".
  const joinedPart = { ...firstPart, text, foodText, ...foodIndex.findHits(foodText) };
  return hasHit(joinedPart) ? joinedPart : null;
}

/** Divides single-spaced `text` into one part per food. The result has at least one part. */
export function parsePhrase(text: string, foodIndex: LocalFoodIndex): PhrasePart[] {
  // The pattern's group puts each separator between the two segments that it divides.
  const tokens = text.split(SEPARATOR_PATTERN);
  const parts: PhrasePart[] = [];
  for (let index = 0; index < tokens.length; index += 2) {
    const segment = tokens[index];
    if (!segment) continue;
    const part = parsePart(segment, foodIndex);
    const lastPart = parts.at(-1);
    const joinedPart = lastPart && joinParts(lastPart, tokens[index - 1] ?? '', part, foodIndex);
    if (joinedPart) parts[parts.length - 1] = joinedPart;
    else parts.push(part);
  }
  // Without any food or amount, the text is one unknown name, such as "Ben & Jerry's".
  const isRecognized = parts.length === 1 || parts.some((part) => part.amount || hasHit(part));
  return isRecognized ? parts : [parsePart(text, foodIndex)];
}
