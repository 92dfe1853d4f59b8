import type { Serving } from '../../domain/types';
import { findServingUnit, SERVING_LABELS, type ServingUnit } from '../catalog/servingUnits';
import { getStem, splitWords } from '../search/searchWords';

/** Spellings that people type in addition to the labels. */
const UNIT_ALIASES: Partial<Record<ServingUnit, string[]>> = {
  piece: ['pc', 'pcs', 'Stk', 'St'],
  medium: ['mittlere', 'mittelgroße'],
  small: ['kleine'],
  large: ['big', 'große'],
  leaf: ['leaves'],
  tbsp: ['tablespoon', 'Esslöffel'],
  tsp: ['teaspoon', 'Teelöffel'],
  glass: ['Gläser'],
  can: ['tin'],
  pot: ['pot', 'tub'],
  bowl: ['Schüssel'],
  pack: ['packet', 'bag', 'Päckchen', 'Tüte'],
  portion: ['serving'],
  pizza: ['pizza'],
  cherryTomato: ['Cherrytomate', 'Cocktailtomate'],
};

/** "2 pieces" also counts these units, in this order. */
const PIECE_EQUIVALENTS: ServingUnit[] = ['medium', 'egg', 'fillet', 'steak', 'cube', 'slice'];

/** The German stems also remove the English plural endings of these words. */
function getUnitKey(text: string): string {
  return splitWords(text)
    .map((word) => getStem(word, 'de'))
    .join(' ');
}

let unitsByKey: Map<string, ServingUnit> | undefined;

/** Returns the household unit that `text` names in either language, singular or plural. */
export function findTypedServingUnit(text: string): ServingUnit | undefined {
  unitsByKey ??= new Map(
    (Object.keys(SERVING_LABELS) as ServingUnit[]).flatMap((unit) =>
      [...Object.values(SERVING_LABELS[unit]), ...(UNIT_ALIASES[unit] ?? [])].map(
        (label) => [getUnitKey(label), unit] as const,
      ),
    ),
  );
  return unitsByKey.get(getUnitKey(text));
}

/** Returns the serving for the first of `units` that has one. */
export function findServingByUnits(
  servings: readonly Serving[],
  units: readonly ServingUnit[],
): Serving | undefined {
  return units.flatMap((unit) =>
    servings.filter(({ label }) => findServingUnit(label) === unit),
  )[0];
}

/** Also finds a serving with a label of the user's own: "jars" finds "jar". */
export function findServingByText(servings: readonly Serving[], text: string): Serving | undefined {
  const unit = findTypedServingUnit(text);
  const serving = servings.find(({ label }) =>
    unit ? findTypedServingUnit(label) === unit : getUnitKey(label) === getUnitKey(text),
  );
  return (
    serving ?? (unit === 'piece' ? findServingByUnits(servings, PIECE_EQUIVALENTS) : undefined)
  );
}
