import type { csvTerms as englishTerms } from '../en/csvTerms';
import { common } from './common';

export const csvTerms: typeof englishTerms = {
  date: common.date,
  meal: common.meal,
  food: 'Lebensmittel',
  amount: 'Menge',
  unit: 'Einheit',
  weight: 'Gewicht',
  nutrients: common.nutrients,
  meals: common.meals,
};
