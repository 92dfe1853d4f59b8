import type { en } from '../en';

export const weight: typeof en.weight = {
  title: 'Gewicht',
  add: 'Gewicht eintragen',
  edit: 'Gewicht bearbeiten',
  saved: 'Gewicht gespeichert',
  deleted: 'Gewicht gelöscht',
  replace: {
    title: 'Gewicht ersetzen?',
    message:
      'Für {{date}} sind schon {{existingWeight}} eingetragen. Durch {{newWeight}} ersetzen?',
    confirm: 'Ersetzen',
  },
  goal: {
    title: 'Zielgewicht',
    explanation:
      'Ein Ziel ist freiwillig. Solange sich dein Trend darauf zubewegt, siehst du ein geschätztes Datum.',
    saved: 'Ziel gespeichert',
    deleted: 'Ziel gelöscht',
  },
};
