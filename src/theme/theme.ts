const lightColors = {
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#F3F4F5',
  line: '#E8EAEC',
  outline: '#CDD1D6',
  mutedMark: '#8B939C',
  text: '#191C1F',
  secondaryText: '#4C535B',
  tertiaryText: '#646C75',
  accent: '#08795F',
  accentFill: '#E4F5EF',
  onAccent: '#FFFFFF',
  best: '#B37400',
  bestFill: '#FFF3C9',
  warning: '#8F4B00',
  warningFill: '#FFF2E0',
  danger: '#BF2525',
  dangerFill: '#FDECEC',
  publicType: '#1C5CB8',
  publicTypeFill: '#E9F1FD',
  privateType: '#6B43B5',
  privateTypeFill: '#F2EDFB',
  homeType: '#A8400F',
  homeTypeFill: '#FFEEE5',
};

const darkColors: typeof lightColors = {
  surface: '#141719',
  raisedSurface: '#1D2124',
  fill: '#262B2F',
  line: '#2F353A',
  outline: '#4B535B',
  mutedMark: '#7A838C',
  text: '#F1F3F4',
  secondaryText: '#C2C8CE',
  tertiaryText: '#9CA5AD',
  accent: '#52D1AE',
  accentFill: '#12352C',
  onAccent: '#06241C',
  best: '#FFD666',
  bestFill: '#3B3110',
  warning: '#FFBC70',
  warningFill: '#3A2811',
  danger: '#FF9292',
  dangerFill: '#3F1C1C',
  publicType: '#93BDFF',
  publicTypeFill: '#192B47',
  privateType: '#C7AEFA',
  privateTypeFill: '#2D2346',
  homeType: '#FFAB82',
  homeTypeFill: '#3F2316',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
}
export type ColorName = keyof Theme['colors'];

export const lightTheme: Theme = {isDark: false, colors: lightColors};
export const darkTheme: Theme = {isDark: true, colors: darkColors};

/** Foreground and background pairs. Each has a contrast of at least 4.5 in both themes. */
export const tones = {
  neutral: {foreground: 'secondaryText', background: 'fill'},
  accent: {foreground: 'accent', background: 'accentFill'},
  warning: {foreground: 'warning', background: 'warningFill'},
  danger: {foreground: 'danger', background: 'dangerFill'},
  public: {foreground: 'publicType', background: 'publicTypeFill'},
  private: {foreground: 'privateType', background: 'privateTypeFill'},
  home: {foreground: 'homeType', background: 'homeTypeFill'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;
export type Tone = keyof typeof tones;

const REGULAR = 'Pretendard-Regular';
const MEDIUM = 'Pretendard-Medium';
const SEMIBOLD = 'Pretendard-SemiBold';
const BOLD = 'Pretendard-Bold';

export const typography = {
  display: {fontFamily: BOLD, fontSize: 26, lineHeight: 36, letterSpacing: -0.5},
  title: {fontFamily: BOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.4},
  heading: {fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 26, letterSpacing: -0.3},
  bodyStrong: {fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 24, letterSpacing: -0.2},
  body: {fontFamily: REGULAR, fontSize: 16, lineHeight: 24, letterSpacing: -0.2},
  labelStrong: {fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20, letterSpacing: -0.1},
  label: {fontFamily: MEDIUM, fontSize: 14, lineHeight: 20, letterSpacing: -0.1},
  bodySmall: {fontFamily: REGULAR, fontSize: 14, lineHeight: 21, letterSpacing: -0.1},
  caption: {fontFamily: REGULAR, fontSize: 13, lineHeight: 18, letterSpacing: 0},
  footnote: {fontFamily: REGULAR, fontSize: 12, lineHeight: 16, letterSpacing: 0},
  badge: {fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0},
} as const;
export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;
/** For text that covers content and cannot be scrolled away, such as map pins. */
export const MAX_PINNED_FONT_SCALE = 1.3;

/** Text scales to 200%. Titles stop sooner, so that a word still fits on a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 36} as const;
export const radii = {badge: 6, control: 8, card: 12, sheet: 20, pill: 999} as const;
export const sizes = {touchTarget: 44, topBar: 52, largeButton: 54, tabBar: 61, band: 6} as const;
export const iconSizes = {small: 16, medium: 20, large: 24} as const;
export const floatingShadow = '0px 2px 6px rgba(0, 0, 0, 0.22)';
