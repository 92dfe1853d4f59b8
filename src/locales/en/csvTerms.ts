import { common } from './common';

/** The words in an exported CSV file. The CSV import must know each one. */
export const csvTerms = {
  date: common.date,
  meal: common.meal,
  food: 'Food',
  amount: 'Amount',
  unit: 'Unit',
  weight: 'Weight',
  nutrients: common.nutrients,
  meals: common.meals,
};
