import type { SearchHit } from '../search/FoodIndex';
import type { LocalFoodIndex, LocalHits } from '../search/LocalFoodIndex';
import { splitWords } from '../search/searchWords';
import { listAmountReadings, type TypedAmount } from './amountParser';

/** The text that describes one food, with the hits for its `foodText`. */
export interface PhrasePart extends LocalHits {
  text: string;
  amount: TypedAmount | null;
  foodText: string;
}

// A comma between two digits is a decimal mark, and the "and" of "one and a half" joins no foods.
const SEPARATOR_PATTERN =
  /((?:,? (?:and(?! a half)|und|with|mit|plus|&)(?: |$)| ?[;+] ?| ?,(?!\d) ?|(?<=[^\d ]),)+)/i;

function listHits(part: PhrasePart): SearchHit[] {
  return part.storedHits.concat(part.catalogHits);
}

function hasHits(part: PhrasePart): boolean {
  return part.storedHits.length + part.catalogHits.length > 0;
}

/** Lists the hits whose name has all words of the food text, connectors too, in the same order. */
function listLiteralHits(part: PhrasePart): SearchHit[] {
  const typedText = ` ${splitWords(part.foodText).join(' ')} `;
  return listHits(part).filter(({ match }) =>
    ` ${match.name.terms.map((term) => term.word).join(' ')} `.includes(typedText),
  );
}

function hasCompleteHit(part: PhrasePart): boolean {
  return listHits(part).some((hit) => hit.match.isComplete && hit.accuracy !== 'partial');
}

/** Reads `text` as one food with an optional amount. */
export function parsePart(text: string, foodIndex: LocalFoodIndex): PhrasePart {
  const namePart = { text, amount: null, foodText: text, ...foodIndex.findHits(text) };
  const amountParts = listAmountReadings(text).map((amount) => ({
    text,
    amount,
    foodText: amount.foodText,
    ...foodIndex.findHits(amount.foodText),
  }));
  const amountPart =
    amountParts.find(hasCompleteHit) ?? amountParts.find(hasHits) ?? amountParts[0];
  if (!amountPart) return namePart;
  // The number belongs to the name in "7 grain bread".
  const literalHits = listLiteralHits(namePart);
  const isName = hasCompleteHit(amountPart)
    ? literalHits.some((hit) => hit.match.isComplete)
    : literalHits.length > 0;
  return isName ? namePart : amountPart;
}

/** True if the separator before `nextPart` is inside the description of one food. */
function isSingleFood(joinedPart: PhrasePart, nextPart: PhrasePart, separator: string): boolean {
  if (!hasHits(joinedPart)) return false;
  // "oats, 30 g"
  if (nextPart.amount) return nextPart.foodText === '';
  // "Rice, cooked"
  if (!listHits(nextPart).some(({ match }) => match.isComplete || match.matchesHead)) return true;
  // "mac and cheese" and "Yogurt, strawberry" are names, but "banana, bread" is not "Banana bread".
  return listLiteralHits(joinedPart).some(
    ({ match }) =>
      match.isComplete &&
      (splitWords(separator).length > 0 || match.name.text.includes(separator.trim())),
  );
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
    const previousPart = parts.at(-1);
    const separator = tokens[index - 1] ?? '';
    const joinedPart =
      previousPart && parsePart(previousPart.text + separator + segment, foodIndex);
    const keepsFoodText = previousPart && joinedPart?.foodText.includes(previousPart.foodText);
    if (joinedPart && keepsFoodText && isSingleFood(joinedPart, part, separator)) {
      parts[parts.length - 1] = joinedPart;
    } else {
      parts.push(part);
    }
  }
  // Without any food or amount, the text is one unknown name, such as "Ben & Jerry's".
  const isRecognized = parts.length === 1 || parts.some((part) => part.amount || hasHits(part));
  return isRecognized ? parts : [parsePart(text, foodIndex)];
}
