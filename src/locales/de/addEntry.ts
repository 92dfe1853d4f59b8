import type { en } from '../en';

export const addEntry: typeof en.addEntry = {
  method: 'Art des Eintrags',
  tabs: { search: 'Suche', recent: 'Zuletzt', scan: 'Scannen', quick: 'Schnell' },
  addFood: 'Hinzufügen: {{name}}',
  addFoodAgain: 'Noch einmal hinzufügen: {{name}}',
  actions: {
    star: 'Zu Favoriten hinzufügen',
    unstar: 'Aus Favoriten entfernen',
    useAsTemplate: 'Als Vorlage verwenden',
  },
  searchPlaceholder: 'Lebensmittel suchen',
  yourFoods: 'Deine Lebensmittel',
  noMatch: 'Nichts gefunden',
  noMatchMessage: 'Leg es einmal an, dann findest du es immer hier.',
  createFood: 'Lebensmittel anlegen',
};
