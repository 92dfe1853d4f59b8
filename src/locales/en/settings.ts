export const settings = {
  title: 'Settings',
  preferences: 'Preferences',
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    examples: { metric: 'kg, g, ml, cm', imperial: 'lb, oz, fl oz, ft and in' },
  },
  height: {
    title: 'Height',
    purpose: 'For your BMI and suggested targets',
    none: 'Not set',
    feet: 'Feet',
    inches: 'Inches',
    imperialRange: 'Enter whole feet plus inches, from {{min}} to {{max}}.',
    remove: 'Remove height',
  },
  theme: {
    title: 'Theme',
    hint: 'System follows your phone’s setting.',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  /** Each language has its own name, so that its speakers can find it from any other. */
  language: {
    title: 'Language',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
  },
};
