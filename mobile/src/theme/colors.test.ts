import { range, uniqBy } from 'es-toolkit';
import { BRAND_COLORS, DARK_COLORS, getBrandStyle, LIGHT_COLORS, type ThemeColors } from './colors';

// WCAG 2.2, definition of relative luminance.
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: ThemeColors): [string, string, string][] {
  const tones = Object.entries(colors.tones);
  return [
    ['onAccent on accent', colors.onAccent, colors.accent],
    ['onBrand on badge', colors.onBrand, colors.badge],
    ['text on raised', colors.text, colors.raised],
    ['muted on the accent tone', colors.muted, colors.tones.accent.background],
    ...tones.map(([name, tone]): [string, string, string] => [
      `${name} on its tone`,
      tone.foreground,
      tone.background,
    ]),
    ...(['background', 'card', 'surface'] as const).flatMap((layer): [string, string, string][] => [
      [`text on ${layer}`, colors.text, colors[layer]],
      ...tones.map(([name, tone]): [string, string, string] => [
        `${name} on ${layer}`,
        tone.foreground,
        colors[layer],
      ]),
    ]),
  ];
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_scheme, colors) => {
  it.each(listTextPairs(colors))('gives %s a contrast of at least 4.5', (_name, foreground, background) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an unselected control a contrast of at least 3', () => {
    expect(calculateContrast(colors.control, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

describe('brand colours', () => {
  it.each(Object.entries(BRAND_COLORS))('gives onBrand on %s a contrast of at least 4.5', (_name, color) => {
    expect(calculateContrast(LIGHT_COLORS.onBrand, color)).toBeGreaterThanOrEqual(4.5);
  });

  it('spreads company IDs over all 28 combinations of colour and pattern', () => {
    const brandStyles = range(500).map((index) => getBrandStyle(`company${index}`));

    expect(uniqBy(brandStyles, ({ color, pattern }) => color + pattern)).toHaveLength(28);
  });
});
