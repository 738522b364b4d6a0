const light = {
  background: '#FBF7EF',
  card: '#FFFFFF',
  subtle: '#F2EBDD',
  outline: '#E6DCCB',
  foreground: '#231910',
  primary: '#231910',
  'primary-foreground': '#F7F0E2',
  'subtle-foreground': '#6B5E52',
  brand: '#A94B29',
  'brand-subtle': '#F6E3D7',
  positive: '#4F6B3A',
  destructive: '#9F1D35',
};

const dark: typeof light = {
  background: '#17110C',
  card: '#231A13',
  subtle: '#30251B',
  outline: '#3D3024',
  foreground: '#F7F0E2',
  primary: '#F7F0E2',
  'primary-foreground': '#231910',
  'subtle-foreground': '#BBAD98',
  brand: '#E59A76',
  'brand-subtle': '#3E2519',
  positive: '#A9C28E',
  destructive: '#F29AA3',
};

export const palettes = { light, dark };

/** Colours for content over images and pins, which is the same in both schemes. */
export const fixedColors = { white: '#FFFFFF', scrim: '#17110C' };

/** Fills with a contrast of at least 4.5:1 under white. */
export const categoryColors = {
  food: '#B5432A',
  cafe: '#8A5A2B',
  sight: '#3F648C',
  nature: '#4F7343',
  shop: '#8C4A78',
  stay: '#2F7070',
  other: '#6B5E52',
};

/** Category colours for icons drawn directly on a scheme's surfaces. */
export const categoryTints = {
  light: categoryColors,
  dark: {
    food: '#EE9580',
    cafe: '#D6A876',
    sight: '#93B5DA',
    nature: '#9DC28F',
    shop: '#D79CC5',
    stay: '#7EC2C2',
    other: '#BBAD98',
  },
};

export const radii = { thumbnail: 12, row: 16, card: 20, sheet: 28 };

export const PAGE_GUTTER = 20;
export const MIN_TOUCH_TARGET = 44;

/** The style of a control or card that floats over a map or an image. */
export const floatingShadow = { boxShadow: '0 6px 20px rgba(23, 17, 12, 0.16)' };

export type ColorScheme = keyof typeof palettes;
export type Colors = typeof light & typeof fixedColors;
export type ColorToken = keyof Colors;

/** Returns the `#RRGGBB` value `color` with an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
