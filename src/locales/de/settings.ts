import type { en } from '../en';

export const settings: typeof en.settings = {
  title: 'Optionen',
  preferences: 'Allgemein',
  units: {
    title: 'Einheiten',
    metric: 'Metrisch',
    imperial: 'Imperial',
    examples: { metric: 'kg, g, ml, cm', imperial: 'lb, oz, fl oz, ft und in' },
  },
  height: {
    title: 'Größe',
    purpose: 'Für deinen BMI und Zielvorschläge',
    none: 'Keine',
    feet: 'Fuß',
    inches: 'Zoll',
    imperialRange: 'Gib ganze Fuß plus Zoll ein, von {{min}} bis {{max}}.',
    remove: 'Größe entfernen',
  },
  theme: {
    title: 'Design',
    hint: '„System“ folgt der Einstellung deines Handys.',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    title: 'Sprache',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
  },
};
