import type { en } from '../en';

export const weight: typeof en.weight = {
  title: 'Gewicht',
  journalRow: 'Körpergewicht',
  add: 'Gewicht eintragen',
  addButton: 'Eintragen',
  edit: 'Gewicht bearbeiten',
  saved: 'Gewicht gespeichert',
  deleted: 'Gewicht gelöscht',
  emptyTitle: 'Noch kein Gewicht',
  emptyMessage: 'Trag dein Gewicht ein, um deinen Trend zu sehen.',
  noneInRange: 'Kein Gewicht in diesem Zeitraum',
  trend: 'Trend',
  trendValue: 'Trend {{weight}}',
  weeklyRate: '{{change}}/Wo.',
  steady: 'Stabil',
  chartName: 'Gewichtsdiagramm',
  rowWithChange: '{{label}}, Änderung {{change}}',
  bodyMassIndex: 'BMI',
  bodyMassCategories: {
    underweight: 'Untergewicht',
    normal: 'Normalgewicht',
    overweight: 'Übergewicht',
    obese: 'Adipositas',
  },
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
    set: 'Festlegen',
    optional: 'optional',
    value: 'Ziel {{weight}}',
    reached: 'Erreicht',
    distanceUnit: '{{unit}} entfernt',
    partsOfMonth: { early: 'Anfang {{month}}', middle: 'Mitte {{month}}', late: 'Ende {{month}}' },
    footnotes: {
      projected: 'bei deinem Tempo',
      reached: 'dein Trend liegt am Ziel',
      needsWeights: 'für ein Datum fehlt eine Woche aktueller Werte',
      notApproaching: 'dein Trend nähert sich gerade nicht',
      distant: 'über zwei Jahre bei deinem Tempo',
    },
    saved: 'Ziel gespeichert',
    deleted: 'Ziel gelöscht',
  },
};
