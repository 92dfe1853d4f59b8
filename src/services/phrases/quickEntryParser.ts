import { createQuickSnapshot } from '../../domain/entries';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { NUMBER_RULES, parseByRule } from '../../domain/numberRules';
import type { EntrySnapshot } from '../../domain/types';

const NUMBER = '\\d{1,2}\\s\\d{3}|\\d[\\d.,]*';
const KCAL_UNIT = '\\s?(?:k?cals?|calories|kalorien)';
// The unit may be half typed, so the offer does not flicker.
const NUMBER_ONLY_PATTERN = new RegExp(`^(${NUMBER})(?:${KCAL_UNIT}|\\s?kca?)?$`, 'i');
const LABEL_LAST_PATTERN = new RegExp(`^(${NUMBER})${KCAL_UNIT}\\s+(.+)$`, 'i');
// A space is digit grouping here too, so a label that ends in a number needs a comma after it.
const LABEL_FIRST_PATTERN = new RegExp(`^(.*?[^\\s,]),?\\s+(${NUMBER})${KCAL_UNIT}$`, 'i');

function splitKcalAndLabel(text: string): { kcalText?: string; label?: string } {
  const leadingMatch = NUMBER_ONLY_PATTERN.exec(text) ?? LABEL_LAST_PATTERN.exec(text);
  if (leadingMatch) return { kcalText: leadingMatch[1], label: leadingMatch[2] };
  const [, label, kcalText] = LABEL_FIRST_PATTERN.exec(text) ?? [];
  return { kcalText, label };
}

/** Reads "350", "350 kcal" or "Pizza 800 kcal" as a quick entry. Null for any other text. */
export function parseQuickEntry(text: string): EntrySnapshot | null {
  const { kcalText = '', label = null } = splitKcalAndLabel(text.trim());
  const kcal = parseByRule(kcalText, NUMBER_RULES.quickEntryKcal);
  if (kcal === null || (label?.length ?? 0) > MAX_TEXT_LENGTHS.name) return null;
  const snapshot = createQuickSnapshot(label, { kcal });
  // "0" and "0,2" are the start of an amount.
  return snapshot.kcal > 0 ? snapshot : null;
}
