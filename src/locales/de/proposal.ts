import type { en } from '../en';

export const proposal: typeof en.proposal = {
  title: 'Ziele vorschlagen',
  invitation: 'Anhand weniger Fragen',
  progress: 'Schritt {{current}} von {{total}}',
  continue: 'Weiter',
  questions: {
    sex: 'Welches Geschlecht hast du?',
    age: 'Wie alt bist du?',
    height: 'Wie groß bist du?',
    weight: 'Wie viel wiegst du?',
    activity: 'Wie aktiv bist du?',
    goal: 'Was ist dein Ziel?',
    pace: 'In welchem Tempo?',
  },
  hints: {
    sex: 'Die Formel für den Energiebedarf hängt davon ab. Deine Antwort wird nicht gespeichert.',
    age: 'Vorschläge gibt es für Erwachsene. Dein Alter wird nicht gespeichert.',
    height: 'Wird in den Optionen gespeichert, wenn du den Vorschlag übernimmst.',
    weight: 'Ungefähr reicht. Der Wert wird nicht eingetragen.',
    activity: 'Denk an eine normale Woche. Deine Antwort wird nicht gespeichert.',
    goal: 'Du kannst es jederzeit ändern.',
    pace: 'Ein langsameres Tempo lässt sich leichter durchhalten.',
  },
  sexes: { female: 'Weiblich', male: 'Männlich', unspecified: 'Divers oder keine Angabe' },
  unspecifiedSexHint: 'Nutzt den Mittelwert beider Formeln',
  age: 'Alter',
  years: 'Jahre',
  weight: 'Gewicht',
  activities: {
    sedentary: { label: 'Meist sitzend', description: 'Büroarbeit, kaum Sport' },
    light: { label: 'Leicht aktiv', description: 'Sport an 1–3 Tagen' },
    moderate: { label: 'Mäßig aktiv', description: 'Sport an 3–5 Tagen' },
    high: { label: 'Sehr aktiv', description: 'Fast täglich hartes Training' },
    extreme: { label: 'Extrem aktiv', description: 'Körperliche Arbeit und tägliches Training' },
  },
  goals: { lose: 'Abnehmen', maintain: 'Gewicht halten', gain: 'Zunehmen' },
  paces: { slow: 'Sanft', medium: 'Stetig', fast: 'Schnell' },
  result: {
    title: 'Dein Zielvorschlag',
    perDay: 'kcal pro Tag',
    averagePerDay: 'kcal pro Tag im Schnitt',
    expenditure: 'Dein Verbrauch liegt bei etwa {{kcal}}',
    measured: 'Laut deinem Tagebuch',
    formula: 'Nach Mifflin–St Jeor',
    keepPattern: 'Mein Wochenmuster beibehalten',
    disclaimer:
      'Das ist eine Schätzung, kein ärztlicher Rat. In Schwangerschaft und Stillzeit, bei Erkrankungen oder einer Essstörung frag bitte zuerst deine Ärztin oder deinen Arzt.',
    confirm: 'Ziele übernehmen',
  },
  limits: {
    minKcal: 'Angepasst: Tarebook schlägt mindestens {{minKcal}} pro Tag vor.',
    maxKcal: 'Angepasst: Ein Ziel kann höchstens {{maxKcal}} betragen.',
    lossRate: 'Angepasst: Tarebook schlägt pro Woche höchstens 1 % Gewichtsabnahme vor.',
    bodyMassIndex:
      'Angepasst: Tarebook schlägt keine Abnahme vor, die zu einem BMI unter {{minBodyMassIndex}} führt.',
    goalWeight:
      'Angepasst: Dein Zielgewicht liegt unter einem BMI von {{minBodyMassIndex}}, deshalb schlägt Tarebook keine Abnahme vor. Du kannst es unter „Gewicht“ ändern.',
  },
  underage: {
    title: 'Kein Vorschlag unter 18',
    message:
      'Im Wachstum hat der Körper einen Bedarf, den diese Formeln nicht abbilden. Eine Arztpraxis oder Ernährungsberatung hilft dir, die richtige Menge zu finden.',
  },
};
