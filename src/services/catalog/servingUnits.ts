import type { Language } from '../../domain/types';

/** The household units of built-in servings, with their label in each language. */
export const SERVING_LABELS = {
  // Its labels are also those of `slice` and `piece`, which `findServingUnit` returns for them.
  pieSlice: { en: 'slice', de: 'Stück' },
  piece: { en: 'piece', de: 'Stück' },
  small: { en: 'small', de: 'kleines Stück' },
  medium: { en: 'medium', de: 'mittleres Stück' },
  large: { en: 'large', de: 'großes Stück' },
  half: { en: 'half', de: 'Hälfte' },
  egg: { en: 'egg', de: 'Ei' },
  fillet: { en: 'fillet', de: 'Filet' },
  steak: { en: 'steak', de: 'Steak' },
  clove: { en: 'clove', de: 'Zehe' },
  leaf: { en: 'leaf', de: 'Blatt' },
  stalk: { en: 'stalk', de: 'Stange' },
  head: { en: 'head', de: 'Kopf' },
  wedge: { en: 'wedge', de: 'Spalte' },
  cube: { en: 'cube', de: 'Würfel' },
  slice: { en: 'slice', de: 'Scheibe' },
  thinSlice: { en: 'thin slice', de: 'dünne Scheibe' },
  largeSlice: { en: 'large slice', de: 'große Scheibe' },
  pizza: { en: 'whole pizza', de: 'ganze Pizza' },
  cherryTomato: { en: 'cherry tomato', de: 'Kirschtomate' },
  cup: { en: 'cup', de: 'Tasse' },
  tbsp: { en: 'tbsp', de: 'EL' },
  tsp: { en: 'tsp', de: 'TL' },
  pinch: { en: 'pinch', de: 'Prise' },
  glass: { en: 'glass', de: 'Glas' },
  shot: { en: 'shot', de: 'Shot' },
  can: { en: 'can', de: 'Dose' },
  bottle: { en: 'bottle', de: 'Flasche' },
  pot: { en: 'container', de: 'Becher' },
  bowl: { en: 'bowl', de: 'Schale' },
  handful: { en: 'handful', de: 'Handvoll' },
  scoop: { en: 'scoop', de: 'Kugel' },
  bar: { en: 'bar', de: 'Riegel' },
  largeBar: { en: 'large bar', de: 'Tafel' },
  pack: { en: 'pack', de: 'Packung' },
  portion: { en: 'portion', de: 'Portion' },
} as const satisfies Record<string, Record<Language, string>>;

export type ServingUnit = keyof typeof SERVING_LABELS;

const UNITS_BY_LABEL = new Map(
  Object.entries(SERVING_LABELS).flatMap(([unit, labels]) =>
    Object.values(labels).map((label) => [label.toLowerCase(), unit as ServingUnit] as const),
  ),
);

/** Returns the unit that `servingLabel` names in either language, ignoring case. */
export function findServingUnit(servingLabel: string): ServingUnit | null {
  return UNITS_BY_LABEL.get(servingLabel.toLowerCase()) ?? null;
}
