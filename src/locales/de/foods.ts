import type { en } from '../en';

export const foods: typeof en.foods = {
  title: 'Lebensmittel',
};
