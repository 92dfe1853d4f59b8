export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** The most that the system's text size setting enlarges it. Large type grows less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 46, letterSpacing: -1.2, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'bold', maxScale: 1.3 },
  value: { fontSize: 20, lineHeight: 25, letterSpacing: -0.3, weight: 'bold', maxScale: 1.6 },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold', maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  section: { fontSize: 12, lineHeight: 16, letterSpacing: 0.3, weight: 'semibold', maxScale: 2 },
  tab: { fontSize: 10, lineHeight: 13, letterSpacing: -0.1, weight: 'medium', maxScale: 1 },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limits text in headers and other parts that do not scroll, so the content keeps its room. */
export const FIXED_TEXT_MAX_SCALE = 1.3;
