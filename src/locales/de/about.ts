import type { en } from '../en';

export const about: typeof en.about = {
  title: 'Über Tarebook',
  name: 'Tarebook',
  version: 'Version {{version}}',
  tagline: 'Ein privates Tagebuch für Essen, Kalorien und Gewicht.',
  privacy: {
    title: 'Datenschutz',
    storage: {
      title: 'Dein Tagebuch bleibt auf diesem Handy',
      text: 'Tarebook lädt nichts davon hoch. Wohin ein Export geht, bestimmst du. Das Backup eines iPhones enthält es, sofern du Tarebook nicht ausnimmst.',
    },
    tracking: {
      title: 'Kein Konto, keine Werbung, kein Tracking',
      text: 'Es gibt keinen Tarebook-Server.',
    },
    lookup: {
      title: 'Die Online-Suche ist optional',
      text: 'Wenn du scannst oder online suchst, geht der Barcode oder Suchtext an Open Food Facts. Wie jede Website sieht der Dienst deine IP-Adresse.',
    },
  },
  license: {
    title: 'Lizenz',
    name: 'MIT-Lizenz',
    text: '© 2027 Die Tarebook-Mitwirkenden. Frei und quelloffen: Du darfst die App nutzen, ändern und weitergeben. Sie kommt ohne Gewähr und ersetzt keinen ärztlichen Rat.',
  },
  credits: {
    title: 'Quellen',
    openFoodFacts:
      'Produktdaten der Mitwirkenden, unter der Open Database License (ODbL) und der Database Contents License (DbCL).',
    usda: 'Mitgelieferte Lebensmittel aus der National Nutrient Database for Standard Reference, Release 24. Gemeinfrei.',
    inter: 'Schrift der Inter Project Authors. SIL Open Font License 1.1.',
    ionicons: 'Symbole von Ionic. MIT-Lizenz.',
  },
  linkFailed: '{{url}} ließ sich nicht öffnen',
};
