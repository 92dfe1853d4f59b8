import type { en } from '../en';

export const foods: typeof en.foods = {
  title: 'Lebensmittel',
  create: 'Anlegen',
  search: 'Lebensmittel suchen',
  source: 'Quelle',
  groups: { all: 'Alle', own: 'Eigene', recipes: 'Rezepte', online: 'Online', builtin: 'Basis' },
  sections: { stored: 'Deine Lebensmittel', builtin: 'Basis-Lebensmittel' },
  deleted: '{{name}} gelöscht',
  empty: {
noMatch: {
title: 'Nichts gefunden', message: 'Prüfe die Schreibweise oder leg es selbst an.', action: 'Lebensmittel anlegen' },
noMatchInGroup: {
title: 'Kein Treffer mit diesem Filter', message: 'Vielleicht steht es unter einem anderen.', action: 'Überall suchen' },
own: {
title: 'Noch nichts angelegt', message: 'Gib die Nährwerte einmal ein und nutze sie immer wieder.', action: 'Lebensmittel anlegen' },
recipes: {
title: 'Noch keine Rezepte', message: 'Stell Zutaten einmal zusammen und trag sie portionsweise ein.', action: 'Rezept anlegen' },
online: {
title: 'Noch keine Online-Produkte', message: 'Was du aus Open Food Facts nutzt, bleibt hier, auch offline.', action: 'Produkt scannen' },
},
  category: 'Kategorie',
  categories: {
    all: 'Alle Kategorien',
    fruit: 'Obst',
    vegetables: 'Gemüse',
    legumes: 'Hülsenfrüchte und Soja',
    nuts: 'Nüsse und Samen',
    grains: 'Getreide, Reis und Nudeln',
    bread: 'Brot und Brötchen',
    cakes: 'Kuchen und Gebäck',
    eggs: 'Eier',
    dairy: 'Milch, Joghurt und Sahne',
    cheese: 'Käse',
    meat: 'Fleisch und Geflügel',
    sausages: 'Wurst und Schinken',
    fish: 'Fisch und Meeresfrüchte',
    fats: 'Butter und Öle',
    sauces: 'Saucen und Dressings',
    spices: 'Kräuter und Gewürze',
    sweets: 'Süßes und Desserts',
    snacks: 'Knabbereien',
    soups: 'Suppen',
    dishes: 'Gerichte und Salate',
    fastFood: 'Fast Food',
    drinks: 'Kalte Getränke',
    hotDrinks: 'Heiße Getränke',
    alcohol: 'Alkoholische Getränke',
  },
};
