import type { en } from '../en';

export const csv: typeof en.csv = {
  questions: {
    weightUnit: 'Welche Einheit hat das Gewicht?',
    dateOrder: 'Wie ist das Datum geschrieben?',
  },
  answers: {
    kg: { title: 'Kilogramm', description: 'kg' },
    lb: { title: 'Englische Pfund', description: 'lb' },
    dayFirst: { title: 'Tag zuerst', description: '03/04 ist der 3. April' },
    monthFirst: { title: 'Monat zuerst', description: '03/04 ist der 4. März' },
  },
  continue: 'Weiter',
  confirm: 'Importieren',
  counts: {
    addedEntryCount: 'Neue Einträge',
    replacedEntryCount: 'Aktualisierte Mahlzeiten',
    addedWeightCount: 'Neue Messungen',
    duplicateEntryCount: 'Schon vorhandene Einträge',
    keptWeightCount: 'Tage mit vorhandener Messung',
  },
  quickEntryHint: 'Lebensmittel werden mit Name und Nährwerten als Schnelleinträge übernommen.',
  nothingFound: 'Diese Datei enthält keine Einträge oder Messungen zum Importieren.',
  skippedRows_one: '{{rowCount}} übersprungene Zeile',
  skippedRows_other: '{{rowCount}} übersprungene Zeilen',
  lines_one: 'Zeile {{lines}}',
  lines_other: 'Zeilen {{lines}}',
  linesAndMore: 'Zeilen {{lines}} und {{hiddenCount}} weitere',
  skipReasons: {
    deleted: 'In der anderen App gelöscht',
    exercise: 'Sport, kein Lebensmittel',
    otherMeasurement: 'Anderer Messwert als Gewicht',
    invalidDate: 'Datum nicht lesbar',
    missingValue: 'Kalorien oder Gewicht fehlen',
    invalidNumber: 'Zahl nicht lesbar',
    ambiguousNumber: 'Zahl nicht eindeutig',
    outOfRange: 'Wert außerhalb des erlaubten Bereichs',
    unknownUnit: 'Unbekannte Einheit',
    columnCount: 'Spalten passen nicht zur Kopfzeile',
    earlierWeight: 'Der Tag hat eine spätere Messung',
  },
  errors: {
    weightUnitRequired: 'Die Datei nennt keine. Einer der Werte ist {{value}}.',
    dateOrderRequired: 'Ein Datum wie {{value}} lässt sich auf zwei Arten lesen.',
    emptyFile: 'Die Datei ist leer.',
    unknownLayout:
      'Tarebook erkennt den Inhalt nicht. Wähle ein Backup, den Export einer unterstützten App oder eine CSV-Datei mit den Spalten „Datum“ und „Gewicht“.',
    invalidQuotes:
      'Ein Anführungszeichen in Zeile {{line}} von {{fileName}} wird nicht geschlossen.',
    spreadsheetFile:
      'Die Datei ist eine Arbeitsmappe. Öffne sie und speichere sie zuerst als „CSV UTF-8“.',
    damagedArchive:
      'Die ZIP-Datei ist beschädigt oder hat ein Passwort. Entpacke sie und wähle die CSV-Datei, oder lade sie erneut herunter.',
  },
};
