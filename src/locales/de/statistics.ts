import type { en } from '../en';

export const statistics: typeof en.statistics = {
  title: 'Statistik',
};
