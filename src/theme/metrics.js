export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { badge: 8, tile: 12, card: 14, panel: 18, header: 24, pill: 999 };

export const sizes = {
  control: 52,
  touchTarget: 44,
  tile: 40,
  avatar: 32,
  badge: 24,
  dot: 8,
  stripe: 5,
  progressBar: 6,
  logo: 76,
  illustration: 112,
  multilineField: 128,
  tabBar: 62,
  tabIndicator: { width: 56, height: 30 },
  dialogWidth: 400,
};

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 26, xl: 44, xxl: 52 };

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const fontWeights = { regular: '400', medium: '500', bold: '700' };

export const typography = {
  brand: { fontSize: 34, lineHeight: 42, fontWeight: fontWeights.bold },
  title: { fontSize: 26, lineHeight: 32, fontWeight: fontWeights.bold },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: fontWeights.bold },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: fontWeights.bold },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.medium },
};

// Text in fixed areas (header, tab bar, grid cells) grows less, to leave room for the content.
export const maxFontScales = { content: 2, fixedArea: 1.3 };
