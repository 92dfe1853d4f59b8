import type { en } from '../en';

export const expenditure: typeof en.expenditure = {
  title: 'Dein Verbrauch',
  estimateLabel: 'Du verbrauchst ca.',
  kcalPerDay: 'kcal/Tag',
  range: 'vermutlich {{lower}}–{{upper}}',
  missing: {
    dayCount_one: 'weiterer Tag',
    dayCount_other: 'weitere Tage',
    loggedDayCount_one: 'weiterer Tag',
    loggedDayCount_other: 'weitere Tage',
    weighedWeekCount_one: 'Messung fehlt',
    weighedWeekCount_other: 'Messungen fehlen',
  },
  missingHint: {
    dayCount: 'mit Daten nötig',
    loggedDayCount: 'mit Einträgen nötig',
    weighedWeekCount: 'einmal pro Woche wiegen reicht',
  },
  coverage: {
    dayCount: 'Tage seit Beginn',
    loggedDayCount: 'Ganz erfasste Tage',
    weighedWeekCount: 'Wochen mit Gewicht',
  },
  coverageCount: '{{current}} von {{required}}',
  requirements:
    'Tarebook kann deinen Verbrauch aus dem Tagebuch berechnen. Dafür braucht es die letzten drei Wochen, mit vier erfassten Tagen und einem Gewicht pro Woche. Das Essen von heute zählt ab morgen.',
  implausible: 'Unklar',
  implausibleHint: 'Einträge prüfen',
  implausibleMessage:
    'Essen und Gewicht ergeben keinen realistischen Wert. Prüfe die letzten acht Wochen auf fehlende Mahlzeiten und Tippfehler.',
  intake: 'Im Schnitt gegessen',
  weightLoss: '{{rate}} abgenommen',
  weightGain: '{{rate}} zugenommen',
  weightSteady: 'Gewicht gehalten',
  weeklyRate: '{{weight}} pro Woche',
  basis:
    'Grundlage sind {{loggedDayCount}} erfasste Tage und {{weighInCount}} Messungen aus den letzten {{dayCount}} Tagen. Mit mehr Daten wird die Spanne enger.',
  method:
    'Bleibt dein Gewicht gleich, verbrauchst du, was du isst. Jedes {{unit}} weniger oder mehr steht für etwa {{kcal}}, die zum Gegessenen dazukommen oder davon abgehen.',
  exclusions:
    'Nicht gezählt werden heute, offenbar vertippte Gewichte und Tage unter der Hälfte deines Ziels (oder deiner üblichen Menge). Tage ohne Einträge gelten als typische Tage.',
};
