import { PALETTES } from './colors';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[], minRatio: number) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background, minRatio]),
  );
}

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  test.each([
    ...combineColors(
      ['text', 'secondaryText', 'error', 'success', 'warning'],
      ['background', 'surface', 'fill'],
      4.5,
    ),
    ...combineColors(['inverseText'], ['text', 'error'], 4.5),
    ...combineColors(['protein', 'carbs', 'fat', 'weight'], ['surface'], 3),
  ])('%s on %s has a contrast of at least %d', (foreground, background, minRatio) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
      minRatio,
    );
  });
});
