export const colors = {
  brand: '#233E55',
  slate: '#4B647A',
  page: '#F6F8FA',
  card: '#FFFFFF',
  tint: '#ECF1F7',
  border: '#E1E7EE',
  inputBorder: '#B9C5D1',
  text: '#16232E',
  textSecondary: '#566573',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#BCCBD9',
  onSlateSecondary: '#E1E7EE',
  success: '#14722F',
  info: '#145DA0',
  warning: '#B04600',
  danger: '#BE1A24',
  accent: '#F06000',
  accentOnDark: '#FF8A3D',
  pending: '#F5B429',
  scrim: 'rgba(22, 35, 46, 0.6)',
  black: '#000000',
  transparent: 'transparent',
  illustrationFar: '#2D4B64',
  illustrationNear: '#466884',
  illustrationLight: '#FFC48C',
};

/** Text colour and tinted background of each status tone. */
export const tones = {
  neutral: { color: colors.slate, background: colors.tint },
  success: { color: colors.success, background: '#E6F5EB' },
  info: { color: colors.info, background: '#E6F0FA' },
  warning: { color: colors.warning, background: '#FFF1E3' },
  danger: { color: colors.danger, background: '#FDEBEC' },
};

// Each weight is its own family: Android ignores fontWeight for a bundled font file.
export const fonts = {
  medium: 'Mulish-Medium',
  bold: 'Mulish-Bold',
  extraBold: 'Mulish-ExtraBold',
};

export const typography = {
  figure: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36 },
  display: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 52, icon: 22, smallIcon: 16 };

export const shadows = {
  card: '0 1px 2px rgba(22, 35, 46, 0.05)',
  raised: '0 6px 16px rgba(22, 35, 46, 0.18)',
};

export const MAX_FONT_SCALE = 1.5;
