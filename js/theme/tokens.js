export const CONTENT_MAX_WIDTH = 640;
export const SCREEN_MARGIN = 16;
export const CONTROL_HEIGHT = 52;
export const MINIMUM_TOUCH_SIZE = 44;

export const radii = {card: 16, button: 14, field: 12, sheet: 24};

/** Each weight is its own family, because Android ignores fontWeight for bundled fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(fontSize, lineHeight, fontFamily, letterSpacing = 0) {
  return {fontSize, lineHeight, fontFamily, letterSpacing, fontVariant: ['tabular-nums']};
}

export const typography = {
  largeTitle: createTextStyle(30, 36, fonts.bold, -0.6),
  heading: createTextStyle(20, 26, fonts.bold, -0.3),
  rowTitle: createTextStyle(16, 22, fonts.semiBold, -0.1),
  body: createTextStyle(15, 20, fonts.regular),
  label: createTextStyle(13, 18, fonts.semiBold),
  caption: createTextStyle(13, 18, fonts.regular),
  chip: createTextStyle(12, 16, fonts.semiBold),
};

export const lightColors = {
  background: '#F3F7F7',
  surface: '#FFFFFF',
  border: '#DCE6E6',
  fill: '#E8EEEE',
  text: '#0E2425',
  secondaryText: '#526869',
  primary: '#087575',
  onPrimary: '#FFFFFF',
  tint: '#DDF4F3',
  accent: '#1DB3B3',
  error: '#B42318',
  scrim: 'rgba(6, 20, 21, 0.55)',
};

export const darkColors = {
  background: '#0A1516',
  surface: '#132324',
  border: '#243839',
  fill: '#223334',
  text: '#E7F1F1',
  secondaryText: '#98AFB0',
  primary: '#5ED4D4',
  onPrimary: '#04292A',
  tint: '#123A3B',
  accent: '#1DB3B3',
  error: '#FF9C92',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const lightTones = {
  neutral: {foreground: '#4B5D5E', background: lightColors.fill},
  info: {foreground: '#1D56C4', background: '#E5EDFD'},
  fabrication: {foreground: '#6236C2', background: '#EEE8FC'},
  success: {foreground: '#14703C', background: '#DFF4E6'},
  primary: {foreground: lightColors.primary, background: lightColors.tint},
  warning: {foreground: '#8A5200', background: '#FFF2D9'},
  error: {foreground: lightColors.error, background: '#FDECEA'},
};

export const darkTones = {
  neutral: {foreground: '#B2C2C3', background: darkColors.fill},
  info: {foreground: '#9BBBFF', background: '#17294D'},
  fabrication: {foreground: '#C4AEFF', background: '#2A2050'},
  success: {foreground: '#7FDBA2', background: '#12321F'},
  primary: {foreground: darkColors.primary, background: darkColors.tint},
  warning: {foreground: '#F5C56B', background: '#3A2B0C'},
  error: {foreground: darkColors.error, background: '#3D1815'},
};
