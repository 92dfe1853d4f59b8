import type { en } from '../en';

export const targets: typeof en.targets = {
  title: 'Ziele',
  calories: 'Kalorien',
  sameForAllDays: 'An allen Tagen gleich',
  everyDay: 'Jeden Tag',
  caloriesHint: 'Leer oder 0 heißt: kein Ziel an diesem Tag.',
  macros: 'Makros',
  macrosHint: 'Optional, in Gramm pro Tag.',
  none: 'Kein Ziel',
  history: 'Verlauf',
  historyHint: 'Änderungen gelten ab heute. Frühere Tage behalten ihre Ziele.',
  effectiveFrom: 'Ab {{date}}',
  save: 'Ziele speichern',
  saved: 'Ziele gespeichert',
};
