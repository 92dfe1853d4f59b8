export const backup = {
  title: 'Your data',
  onlineLookup: 'Online lookup',
  onlineLookupFootnote: 'Online lookup sends only the barcode or search text to Open Food Facts.',
  records: { entries: 'Entries', foods: 'Foods', weights: 'Weights' },
  progress: {
    reading: 'Checking the file…',
    writing: 'Importing…',
    exporting: 'Preparing your export…',
    hint: 'Keep Tarebook open until this is done.',
  },
  export: {
    title: 'Export',
    never: 'No backup yet',
    last: 'Last on {{date}}',
    question: 'What to export',
    kinds: {
      backup: {
        title: 'Full backup',
        description: 'Everything as JSON, to restore or move to a new phone',
      },
      entries: { title: 'Entries as CSV', description: 'What you ate, for a spreadsheet' },
      weights: { title: 'Weights as CSV', description: 'Your weights, for a spreadsheet' },
    },
    privacy: 'You choose where the file goes. It isn’t encrypted, so keep it somewhere private.',
    confirm: 'Export',
    done: 'Export created',
    reminder: 'Check that the file arrived where you saved or sent it.',
    parts:
      'Your journal needs several files. Keep all of them. To restore it, import the first with “Replace all” and the others with “Merge”.',
    failed: 'Couldn’t export. Check your free storage and try again.',
  },
  import: {
    title: 'Import',
    sourcesTitle: 'What you can import',
    sources: {
      backup: { title: 'A Tarebook backup', description: 'The JSON file from Export' },
      entries: {
        title: 'Your food history',
        description: 'CSV or ZIP from MyFitnessPal, Cronometer or Lose It!',
      },
      weights: {
        title: 'Your weights',
        description: 'CSV or ZIP from Libra, openScale, Withings or your own spreadsheet',
      },
    },
    hint: 'You see what’s in the file before anything changes, and you can undo the import.',
    chooseFile: 'Choose file',
    chooseOtherFile: 'Choose another file',
    exportedOn: 'Exported on {{date}}',
    inFile: 'File',
    onDevice: 'This phone',
    comparison: '{{name}}: {{fileCount}} in the file, {{deviceCount}} on this phone',
    modeTitle: 'How to import',
    modes: {
      merge: {
        title: 'Merge',
        description:
          'Adds what’s missing and keeps the newer version of the rest. Your preferences stay.',
      },
      replace: {
        title: 'Replace all',
        description: 'Replaces your whole journal with the file, settings included.',
      },
    },
    done: 'Import complete',
    doneMessage: 'You can undo it in Settings.',
    unchanged: 'Nothing new',
    unchangedMessage: 'Your journal is already up to date with this file.',
    barcodeConflict_one:
      'Two foods had the same barcode. The newer one keeps it, so it was removed from “{{names}}”.',
    barcodeConflict_other:
      '{{foodCount}} foods lost their barcode because a newer food has the same one: {{names}}',
    failed: 'Couldn’t import this file',
    nothingChanged: 'Your journal is unchanged.',
  },
  errors: {
    unreadableFile: 'The file couldn’t be opened. Save it on this phone and try again.',
    fileTooLarge: 'Its content is larger than {{maxMegabytes}} MB, the most that Tarebook imports.',
    notUtf8:
      'It isn’t UTF-8 text. Save it again with the encoding UTF-8. In a spreadsheet, choose “CSV UTF-8”.',
    invalidJson: 'The file is incomplete or damaged. Copy or export it again.',
    otherApp: 'It isn’t a Tarebook backup. From other apps, import their CSV or ZIP export.',
    newerVersion: 'It comes from a newer Tarebook. Update the app, then import it again.',
    missingValue: 'A value is missing at {{path}}.',
    invalidValue: 'The value “{{value}}” at {{path}} isn’t allowed.',
    invalidMacroSum: 'Protein, carbs and fat of {{path}} add up to more than 100 g.',
    duplicateValue: 'The value “{{value}}” at {{path}} occurs twice.',
    brokenReference: '{{path}} refers to “{{value}}”, but the file has no matching record.',
    tooManyServings: '“{{value}}” has more than {{maxServingCount}} servings.',
    storageFull: 'This phone’s storage is full. Free some space and try again.',
    writeFailed: 'The data couldn’t be saved. Try again.',
  },
  undo: {
    title: 'Undo last import',
    question: 'Undo the last import?',
    message:
      'Your journal goes back to how it was before the import on {{date}}. What it holds now, including anything you logged since, comes back with “Redo last import”.',
    confirm: 'Undo import',
    done: 'Import undone',
  },
  redo: {
    title: 'Redo last import',
    question: 'Redo the last import?',
    message:
      'Your journal goes back to how it was before you undid the import of {{date}}. What it holds now comes back with “Undo last import”.',
    confirm: 'Redo import',
    done: 'Import restored',
  },
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    message:
      'This removes all entries, foods, weights, targets and settings from this phone. It can’t be undone.',
    exportFirst: 'Export first',
    exported: 'Export created. Check that the file arrived before you delete.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
};
