const BRAND_COLORS = { brand: '#17594F', brandAccent: '#F4B63F', onBrand: '#FFF6E8' };

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#FAF7F1',
  surface: '#FFFFFF',
  border: '#EAE4D9',
  selectedSegment: '#FFFFFF',
  text: '#22261F',
  textMuted: '#63645B',
  primary: '#17594F',
  primaryTint: '#DFF0E8',
  onPrimary: '#FFFFFF',
  health: '#1B6B5C',
  healthTint: '#DFF0E8',
  expenses: '#855600',
  expensesTint: '#FCEFCF',
  map: '#2A62A0',
  mapTint: '#E0ECF8',
  badges: '#6B48A3',
  badgesTint: '#EDE6F7',
  diary: '#A93A5C',
  diaryTint: '#FBE6EB',
  warning: '#8F4E00',
  warningTint: '#FDEBD3',
  danger: '#B3301C',
  dangerTint: '#FCE4DF',
  neutral: '#63645B',
  neutralTint: '#F1ECE2',
  scrim: 'rgba(19, 23, 21, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#131715',
  surface: '#1E2421',
  border: '#2F3733',
  selectedSegment: '#525E58',
  text: '#F3F0E8',
  textMuted: '#ABB1A9',
  primary: '#86D3BC',
  primaryTint: '#19322B',
  onPrimary: '#0C2B25',
  health: '#86D3BC',
  healthTint: '#19322B',
  expenses: '#F2C568',
  expensesTint: '#352C17',
  map: '#93C1F0',
  mapTint: '#1A2A3B',
  badges: '#C6AEF0',
  badgesTint: '#2B243B',
  diary: '#F2A2B8',
  diaryTint: '#38222A',
  warning: '#FFC078',
  warningTint: '#3B2A14',
  danger: '#FFA491',
  dangerTint: '#3F211B',
  neutral: '#ABB1A9',
  neutralTint: '#29302C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A module or a state. Each has a colour of the same name, and a tint for backgrounds. */
export type Tone =
  'primary' | 'health' | 'expenses' | 'map' | 'badges' | 'diary' | 'warning' | 'danger' | 'neutral';

export const SCREEN_MARGIN = 20;
export const TOUCH_TARGET = 44;
export const RADII = { card: 22, tile: 13, round: 999 };
export const CARD_SHADOW = '0 4px 14px rgba(60, 45, 20, 0.06)';

export const FONTS = {
  display: { fontFamily: 'Fraunces_600SemiBold', fontWeight: '600' },
  regular: { fontFamily: 'Figtree_400Regular', fontWeight: '400' },
  strong: { fontFamily: 'Figtree_600SemiBold', fontWeight: '600' },
} as const;

/** Large type grows less with the system text size than small type, as in the system's own styles. */
export const TEXT_VARIANTS = {
  figure: { fontSize: 44, lineHeight: 52, maxScale: 1.2, isDisplay: true },
  largeTitle: { fontSize: 32, lineHeight: 40, maxScale: 1.25, isDisplay: true },
  title: { fontSize: 26, lineHeight: 32, maxScale: 1.5, isDisplay: true },
  heading: { fontSize: 20, lineHeight: 26, maxScale: 1.75, isDisplay: true },
  bodyLarge: { fontSize: 17, lineHeight: 24, maxScale: 2, isDisplay: false },
  body: { fontSize: 16, lineHeight: 22, maxScale: 2, isDisplay: false },
  label: { fontSize: 14, lineHeight: 19, maxScale: 2, isDisplay: false },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2, isDisplay: false },
};
