import type { en } from '../en';

export const backup: typeof en.backup = {
  title: 'Deine Daten',
  onlineLookup: 'Online-Suche',
};
