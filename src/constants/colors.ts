export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F9F7F5',
  surface: '#FFFFFF',
  fill: '#F0EDE8',
  border: '#E8E4DC',
  text: '#2D2A26',
  secondaryText: '#6B655D',
  /** Content on a control that is filled with the `text` color. */
  inverseText: '#FFFFFF',
  /** Decoration that carries no meaning alone, such as a chevron. */
  decoration: '#B5AFA5',
  error: '#C9281E',
  success: '#1E7B3A',
  warning: '#9A5B00',
  protein: '#F0524F',
  carbs: '#D97E0F',
  fat: '#3D87F5',
  weight: '#5271FF',
  backdrop: 'rgba(20, 18, 16, 0.45)',
  transparentBackground: 'rgba(249, 247, 245, 0)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  border: '#38383A',
  text: '#FFFFF0',
  secondaryText: '#A1A1A8',
  inverseText: '#000000',
  decoration: '#636366',
  error: '#FF6961',
  success: '#30D158',
  warning: '#FF9F0A',
  protein: '#FF6B6B',
  carbs: '#FCA549',
  fat: '#4D96FF',
  weight: '#7C93FF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  transparentBackground: 'rgba(0, 0, 0, 0)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const SHADOWS = {
  card: '0 2px 12px rgba(45, 42, 38, 0.04)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.14)',
};
