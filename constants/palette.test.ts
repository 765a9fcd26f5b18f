import { palettes, tintColors, type PaletteColor } from './palette';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgrounds: PaletteColor[] = ['background', 'surface', ...Object.values(tintColors)];

describe.each(Object.entries(palettes))('the %s palette', (_theme, palette) => {
  it.each<PaletteColor>(['text', 'textMuted', 'primary', 'danger'])(
    'keeps %s at a contrast of 4.5 on every background',
    (foreground) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(palette[foreground], palette[background]) < 4.5,
      );
      expect(failingBackgrounds).toEqual([]);
    },
  );

  it.each<PaletteColor>(['primary', 'danger'])('keeps a %s button’s label readable', (fill) => {
    expect(getContrastRatio(palette.onPrimary, palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
