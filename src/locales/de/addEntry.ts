import type { en } from '../en';

export const addEntry: typeof en.addEntry = {
  method: 'Art des Eintrags',
  tabs: { search: 'Suche', quick: 'Schnell' },
  searchPlaceholder: 'Lebensmittel suchen',
  yourFoods: 'Deine Lebensmittel',
  noMatch: 'Nichts gefunden',
  noMatchMessage: 'Leg es einmal an, dann findest du es immer hier.',
  createFood: 'Lebensmittel anlegen',
};
