import type { en } from '../en';

export const weight: typeof en.weight = {
  title: 'Gewicht',
};
