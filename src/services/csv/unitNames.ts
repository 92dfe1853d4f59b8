import { normalizeKeyword } from './textCells';

const UNIT_NAMES = {
  kcal: ['kcal', 'kcals', 'cal', 'cals', 'calories', 'kalorien', 'kilocalories'],
  kJ: ['kj', 'kilojoule', 'kilojoules'],
  g: ['g', 'grams', 'gramm'],
  mg: ['mg'],
  kg: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'kilogramm', 'кг'],
  lb: ['lb', 'lbs', 'pound', 'pounds'],
  // Listed so that a value in one of these is skipped instead of read in another unit.
  unsupported: ['st', 'stone', 'stones', 'st lb', 'st lbs', 'oz', 'pfund', '%'],
};

export type CellUnit = keyof typeof UNIT_NAMES;

const CELL_UNITS = Object.keys(UNIT_NAMES) as CellUnit[];

export function findUnit(text: string): CellUnit | undefined {
  const name = normalizeKeyword(text);
  return CELL_UNITS.find((unit) => UNIT_NAMES[unit].includes(name));
}
