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
    useAsTemplate: 'Als Vorlage verwenden',
    showProductPage: 'Bei Open Food Facts ansehen',
    credit: 'Daten von Open Food Facts, lizenziert unter der ODbL',
  },
};
