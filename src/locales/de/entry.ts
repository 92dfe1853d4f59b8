import type { en } from '../en';

export const entry: typeof en.entry = {
  quickEntry: 'Schnelleintrag',
  label: 'Bezeichnung (optional)',
  labelPlaceholder: 'z. B. Pizza mit Freunden',
  servingSize: 'Portionsgröße',
  quantity: 'Menge',
  baseUnits: {
    metric: { g: 'Gramm', ml: 'Milliliter' },
    imperial: { g: 'Unzen', ml: 'Flüssigunzen' },
  },
  sources: { own: 'Selbst angelegt', online: 'Open Food Facts', builtin: 'Basis-Lebensmittel' },
  kcalPerAmount: '{{kcal}} pro {{amount}}',
  incomplete: 'Unvollständig',
  editTitle: 'Eintrag bearbeiten',
  scaledFromSnapshot: 'Nach den eingetragenen Werten',
  favorite: 'Favorit',
  largeEntry: {
    title: '{{kcal}} eintragen?',
    message: 'Prüfe vor dem Speichern Menge und Einheit.',
    confirm: 'Eintragen',
    cancel: 'Menge ändern',
  },
};
