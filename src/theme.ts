export type HexColor = `#${string}`;
export type ColorScheme = 'dark' | 'light';

const DARK_PALETTE = {
  background: '#1E1E1E',
  surface: '#272625',
  surfaceRaised: '#373533',
  text: '#ECE8E1',
  textMuted: '#A6A19A',
  /** Too faint for small text on `surfaceRaised`. */
  accent: '#FF6238',
  accentSurface: '#3D2823',
  error: '#FF9C8A',
  success: '#86CB92',
  saturday: '#7FB2F0',
  tenshanichi: '#E6BC62',
  ichiryu: '#86CB92',
  tigerDay: '#F5A05A',
  snakeDay: '#6FCAD6',
  fujoju: '#9FB0C3',
  sanrinbo: '#D9948A',
  sun: '#E9B44C',
  moonLit: '#F3E3B5',
  moonDark: '#4A4744',
  pressed: '#FFFFFF1F',
  scrim: '#000000A6',
} satisfies Record<string, HexColor>;

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, HexColor>;

/** A token of the current palette, or a value from one of this file's other palettes. */
export type Color = ColorToken | HexColor;

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: DARK_PALETTE,
  light: {
    background: '#F6F1E7',
    surface: '#FFFDF8',
    surfaceRaised: '#EAE3D5',
    text: '#26221E',
    textMuted: '#665F56',
    accent: '#BF3410',
    accentSurface: '#FAE8DF',
    error: '#A82A1B',
    success: '#2A7038',
    saturday: '#235FA8',
    tenshanichi: '#7C5B08',
    ichiryu: '#2A7038',
    tigerDay: '#9C4E08',
    snakeDay: '#126C78',
    fujoju: '#4C5F76',
    sanrinbo: '#96463B',
    sun: '#DDA02C',
    moonLit: '#F0DA9C',
    moonDark: '#4A4744',
    pressed: '#0000001A',
    scrim: '#26221E8C',
  },
};

/** Violet marks what is not fact. ESLint keeps it out of every other feature. */
export const FORTUNE_PALETTES = {
  dark: { fortune: '#C2ABFF', fortuneSurface: '#2E2745', fortuneRaised: '#443A66' },
  light: { fortune: '#5F3DC4', fortuneSurface: '#ECE5FB', fortuneRaised: '#DCD0F7' },
} satisfies Record<ColorScheme, Record<string, HexColor>>;

/** One for each of 24 sectors that are drawn together, the first for a single one. None is violet. */
// prettier-ignore
export const SECTOR_COLORS: Record<ColorScheme, readonly HexColor[]> = {
  dark: [
    '#FF6238', '#6FCAD6', '#E6BC62', '#86CB92', '#7FB2F0', '#F59AB0', '#C5D45F', '#D2A985',
    '#4E9B3B', '#32D926', '#60979F', '#B1F1D8', '#B68E20', '#E56C94', '#498FDF', '#DDC6CD',
    '#8EB620', '#AF8479', '#20B68E', '#EBEB8E', '#2AB620', '#8EEBA1', '#869F60', '#E5846C',
  ],
  light: [
    '#BF3410', '#126C78', '#7C5B08', '#2A7038', '#235FA8', '#B02A55', '#5C6B0A', '#7A4E2A',
    '#0E2C4E', '#5F1121', '#2D4319', '#8B1820', '#264B64', '#8C5467', '#5F3511', '#392A22',
    '#485634', '#663D4B', '#8D3552', '#A3523E', '#193D43', '#184E8B', '#165F11', '#A5261D',
  ],
};

/** Seasonal artwork is dark in both schemes, so it always carries `text`. */
export const SEASON_PALETTES = {
  spring: { ground: '#3A1F29', pattern: '#E58FA6', text: '#F6F1E7' },
  summer: { ground: '#122B3A', pattern: '#5FB4CC', text: '#F6F1E7' },
  autumn: { ground: '#35190F', pattern: '#F07A45', text: '#F6F1E7' },
  winter: { ground: '#1B2826', pattern: '#A9C6BD', text: '#F6F1E7' },
} satisfies Record<string, Record<string, HexColor>>;

/** For text. Android treats `transparent`, the integer 0, as no colour and draws black. */
export const INVISIBLE_COLOR: HexColor = '#FFFFFF00';

/** One family per weight, because Android does not select a custom font by `fontWeight`. */
export const FONTS = {
  sans: 'NotoSansJP-Regular',
  sansBold: 'NotoSansJP-Bold',
  serif: 'NotoSerifJP-SemiBold',
} as const;

/** `maxScale` limits how far the system's text size enlarges the variant. */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serif, fontSize: 84, lineHeight: 92, maxScale: 1 },
  headline: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 44, maxScale: 1.2 },
  title: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 32, maxScale: 1.5 },
  term: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 25, maxScale: 1.8 },
  smallTerm: { fontFamily: FONTS.serif, fontSize: 14, lineHeight: 20, maxScale: 1.8 },
  header: { fontFamily: FONTS.sansBold, fontSize: 22, lineHeight: 30, maxScale: 1.2 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 23, maxScale: 2 },
  bodyBold: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 23, maxScale: 2 },
  paragraph: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 27, maxScale: 2 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 19, maxScale: 2 },
  captionBold: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 19, maxScale: 2 },
  small: { fontFamily: FONTS.sans, fontSize: 11, lineHeight: 15, maxScale: 2 },
  smallBold: { fontFamily: FONTS.sansBold, fontSize: 11, lineHeight: 15, maxScale: 2 },
  furigana: { fontFamily: FONTS.sans, fontSize: 10, lineHeight: 13, maxScale: 1.6 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { gutter: 20, card: 16, gap: 12, tight: 8 } as const;
export const RADII = { card: 16, input: 10, sheet: 24, pill: 999 } as const;
export const SIZES = { header: 56, touchTarget: 44 } as const;
export const ENTRANCE_DURATION_MS = 200;
