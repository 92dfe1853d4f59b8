import type { en } from '../en';

export const lookup: typeof en.lookup = {
  title: 'Barcode scannen',
};
