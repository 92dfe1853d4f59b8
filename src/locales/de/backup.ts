import type { en } from '../en';

export const backup: typeof en.backup = {
  title: 'Deine Daten',
  onlineLookup: 'Online-Suche',
  onlineLookupFootnote:
    'Die Online-Suche sendet nur den Barcode oder den Suchtext an Open Food Facts.',
  records: { entries: 'Einträge', foods: 'Lebensmittel', weights: 'Messungen' },
  progress: {
    reading: 'Datei wird geprüft …',
    writing: 'Import läuft …',
    exporting: 'Export wird erstellt …',
    hint: 'Lass Tarebook so lange geöffnet.',
  },
  export: {
    title: 'Export',
    never: 'Noch nie',
    last: 'Am {{date}}',
    question: 'Was exportieren?',
    kinds: {
      backup: {
        title: 'Komplettes Backup',
        description: 'Alles als JSON, zum Sichern oder für ein neues Handy',
      },
      entries: { title: 'Einträge als CSV', description: 'Dein Essen als Tabelle' },
      weights: { title: 'Gewicht als CSV', description: 'Dein Verlauf als Tabelle' },
    },
    privacy:
      'Du bestimmst, wohin die Datei geht. Sie ist nicht verschlüsselt, bewahre sie also geschützt auf.',
    confirm: 'Exportieren',
    done: 'Export erstellt',
    reminder: 'Prüfe, ob die Datei am gewählten Ort angekommen ist.',
    parts:
      'Dein Tagebuch braucht mehrere Dateien. Bewahre alle auf. Importiere später die erste mit „Alles ersetzen“ und die übrigen mit „Zusammenführen“.',
    failed: 'Export fehlgeschlagen. Prüfe den freien Speicher und versuch es noch einmal.',
  },
  import: {
    title: 'Import',
    sourcesTitle: 'Das kannst du importieren',
    sources: {
      backup: { title: 'Ein Tarebook-Backup', description: 'Die JSON-Datei aus dem Export' },
      entries: {
        title: 'Dein bisheriges Tagebuch',
        description: 'CSV oder ZIP aus MyFitnessPal, Cronometer oder Lose It!',
      },
      weights: {
        title: 'Deinen Gewichtsverlauf',
        description: 'CSV oder ZIP aus Libra, openScale, Withings oder deiner eigenen Tabelle',
      },
    },
    hint: 'Du siehst vorher, was die Datei enthält, und kannst den Import zurücknehmen.',
    chooseFile: 'Datei auswählen',
    chooseOtherFile: 'Andere Datei auswählen',
    exportedOn: 'Exportiert am {{date}}',
    inFile: 'Datei',
    onDevice: 'Handy',
    comparison: '{{name}}: {{fileCount}} in der Datei, {{deviceCount}} auf diesem Handy',
    modeTitle: 'Wie importieren?',
    modes: {
      merge: {
        title: 'Zusammenführen',
        description: 'Ergänzt, was fehlt oder neuer ist. Deine Einstellungen bleiben.',
      },
      replace: {
        title: 'Alles ersetzen',
        description: 'Ersetzt alle Daten der App durch die Datei, auch die Einstellungen.',
      },
    },
    done: 'Import abgeschlossen',
    doneMessage: 'Du kannst ihn unter „Deine Daten“ zurücknehmen.',
    unchanged: 'Nichts Neues',
    unchangedMessage: 'Dein Tagebuch ist schon auf dem Stand dieser Datei.',
    barcodeConflict_one:
      'Zwei Lebensmittel hatten denselben Barcode. Das neuere behält ihn, bei „{{names}}“ wurde er entfernt.',
    barcodeConflict_other:
      'Bei {{foodCount}} Lebensmitteln wurde der Barcode entfernt, weil ein neueres denselben hat: {{names}}',
    failed: 'Import nicht möglich',
    nothingChanged: 'Dein Tagebuch ist unverändert.',
  },
  errors: {
    unreadableFile:
      'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuch es noch einmal.',
    fileTooLarge:
      'Der Inhalt der Datei ist größer als {{maxMegabytes}} MB. Mehr kann Tarebook nicht importieren.',
    notUtf8:
      'Die Datei ist kein UTF-8-Text. Speichere sie noch einmal mit der Codierung UTF-8, im Tabellenprogramm als „CSV UTF-8“.',
    invalidJson:
      'Die Datei ist unvollständig oder beschädigt. Kopiere oder exportiere sie noch einmal.',
    otherApp:
      'Die Datei ist kein Tarebook-Backup. Aus anderen Apps kannst du den CSV- oder ZIP-Export importieren.',
    newerVersion:
      'Die Datei stammt aus einer neueren Tarebook-Version. Aktualisiere die App und importiere sie dann erneut.',
    missingValue: 'Bei {{path}} fehlt ein Wert.',
    invalidValue: 'Der Wert „{{value}}“ bei {{path}} ist nicht erlaubt.',
    invalidMacroSum: 'Eiweiß, Kohlenhydrate und Fett von {{path}} ergeben mehr als 100 g.',
    duplicateValue: 'Der Wert „{{value}}“ bei {{path}} kommt doppelt vor.',
    brokenReference: '{{path}} verweist auf „{{value}}“, aber die Datei enthält nichts Passendes.',
    tooManyServings: '„{{value}}“ hat mehr als {{maxServingCount}} Portionsgrößen.',
    storageFull: 'Der Speicher dieses Handys ist voll. Gib Platz frei und versuch es noch einmal.',
    writeFailed: 'Die Daten ließen sich nicht speichern. Versuch es noch einmal.',
  },
  undo: {
    title: 'Letzten Import zurücknehmen',
    question: 'Import zurücknehmen?',
    message:
      'Dein Tagebuch kehrt zum Stand vor dem Import vom {{date}} zurück. Den jetzigen Stand mit allen neuen Einträgen holst du mit „Import wiederherstellen“ zurück.',
    confirm: 'Import zurücknehmen',
    done: 'Import zurückgenommen',
  },
  redo: {
    title: 'Import wiederherstellen',
    question: 'Import wiederherstellen?',
    message:
      'Dein Tagebuch kehrt zu dem Stand zurück, bevor du den Import vom {{date}} zurückgenommen hast. Den jetzigen Stand holst du mit „Letzten Import zurücknehmen“ zurück.',
    confirm: 'Wiederherstellen',
    done: 'Import wiederhergestellt',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    message:
      'Alle Einträge, Lebensmittel, Messungen, Ziele und Einstellungen werden endgültig von diesem Handy gelöscht.',
    exportFirst: 'Vorher exportieren',
    exported: 'Export erstellt. Prüfe vor dem Löschen, ob die Datei angekommen ist.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
  },
};
