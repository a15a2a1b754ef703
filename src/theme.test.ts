import { FORTUNE_PALETTES, PALETTES, SECTOR_COLORS, type ColorToken, type HexColor } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
// prettier-ignore
const TEXT_TOKENS: ColorToken[] = [
  'text', 'textMuted', 'error', 'saturday', 'tenshanichi', 'ichiryu', 'tigerDay', 'snakeDay', 'fujoju', 'sanrinbo',
];

/** WCAG 2 relative luminance. */
function getLuminance(color: HexColor): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: HexColor, second: HexColor): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['dark', 'light'] as const)('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];

  it.each(['background', 'surface', 'surfaceRaised'] as const)('keeps text legible on %s', (surface) => {
    const faintTokens = TEXT_TOKENS.filter(
      (token) => getContrast(palette[token], palette[surface]) < MIN_TEXT_CONTRAST,
    );
    expect(faintTokens).toEqual([]);
  });

  it.each(['background', 'surface', 'accentSurface'] as const)(
    'keeps the accent legible on %s',
    (surface) => {
      expect(getContrast(palette.accent, palette[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('gives no factual token or sector a fortune colour', () => {
    const fortuneColors: string[] = Object.values(FORTUNE_PALETTES[scheme]);
    const factualColors = [...Object.values(palette), ...SECTOR_COLORS[scheme]];
    expect(factualColors.filter((color) => fortuneColors.includes(color))).toEqual([]);
  });
});
