import type { en } from '../en';

export const lookup: typeof en.lookup = {
  servingLabel: 'Portion',
  createFood: 'Mit diesem Barcode anlegen',
  failures: {
    miss: 'Produkt nicht gefunden',
    timeout: 'Open Food Facts antwortet nicht',
    unavailable: 'Online-Suche nicht verfügbar',
    disabled: 'Online-Suche nicht verfügbar',
  },
  scanner: {
    torch: 'Taschenlampe',
    type: 'Barcode eintippen',
    placeholder: 'Ziffern unter den Strichen',
    submit: 'Weiter',
    repeat: 'Dieses Produkt erneut scannen',
    scanAgain: 'Neu scannen',
    pending: 'Suche bei Open Food Facts\u00A0…',
    notStored:
      '{{barcode}} ist noch nicht gespeichert. Einmal angelegt, klappt der Scan auch offline.',
    lookupOff:
      '{{barcode}} ist noch nicht gespeichert, und die Online-Suche ist in den Optionen ausgeschaltet.',
    incomplete: {
      title: 'Produkt unvollständig',
      message: 'Bei „{{name}}“ fehlen die Kalorien. Übernimm sie einmal von der Packung.',
      action: 'Kalorien ergänzen',
    },
  },
  camera: {
    undetermined: {
      title: 'Mit der Kamera scannen',
      message: 'Tarebook braucht die Kamera, um Barcodes zu lesen, und macht keine Fotos.',
      action: 'Kamera verwenden',
    },
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Tarebook liest Barcodes mit der Kamera. Erlaube den Zugriff oder tippe die Ziffern ein.',
      action: 'Kamera erlauben',
    },
    unavailable: {
      title: 'Kamera nicht verfügbar',
      message:
        'Vielleicht nutzt eine andere App sie gerade. Du kannst die Ziffern unten eintippen.',
      action: 'Kamera neu starten',
    },
    openSettings: 'Einstellungen öffnen',
  },
  online: {
    title: 'Online-Treffer',
    submit: 'Online nach „{{query}}“ suchen',
    hints: {
      timeout: 'Vielleicht ist die Verbindung langsam.',
      unavailable: 'Prüf deine Verbindung oder versuch es später.',
      disabled: 'Die Online-Suche ist in den Optionen ausgeschaltet.',
    },
    noHits: 'Online nichts gefunden',
    noHitsHint: 'Versuch es mit weniger Wörtern oder scanne den Barcode.',
    showMore: 'Mehr Treffer anzeigen',
    productMenu: 'Optionen für {{name}}',
    showProductPage: 'Bei Open Food Facts ansehen',
    credit: 'Daten von Open Food Facts, lizenziert unter der ODbL',
  },
  journalSearch: {
    placeholder: 'Einträge durchsuchen',
    latest: {
      title: 'Neueste Einträge',
      emptyTitle: 'Noch keine Einträge',
      emptyMessage: 'Alles, was du einträgst, findest du hier wieder.',
      emptyAction: 'Zurück zum Tagebuch',
    },
    matches: {
      title: 'Passende Einträge',
      emptyTitle: 'Kein Eintrag gefunden',
      emptyMessage: 'Versuch es mit einer anderen Schreibweise oder weniger Wörtern.',
      emptyAction: 'Neueste Einträge anzeigen',
    },
  },
};
