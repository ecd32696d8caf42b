export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  input: 10,
  button: 14,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

/** Meets both the 44 pt minimum of iOS and the 48 dp minimum of Android. */
export const TOUCH_TARGET_SIZE = 48;

/** One family per weight, because Android resolves a bundled font by its file name. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

export const typography = {
  display: {fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36},
  title: {fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 24},
  subheading: {fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22},
  detail: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17},
} as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  /** The outline, invisible in the light theme, separates a dark surface from the dark map. */
  floating:
    '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 10px rgba(0, 0, 0, 0.16)',
  marker: '0 1px 4px rgba(0, 0, 0, 0.35)',
} as const;

/** Colors that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#222222',
  transparent: 'transparent',
  brandHighlight: 'rgba(255, 255, 255, 0.16)',
  userLocation: '#0A7AFF',
  userLocationHalo: 'rgba(10, 122, 255, 0.18)',
} as const;

export const resourceTypeColors = {
  pantry: '#E8602C',
  meal_site: '#0E8A7D',
  school_program: '#7456D6',
  mobile: '#2F6FDB',
  other: '#6B7280',
} as const;

export const resourceTypeIcons = {
  pantry: 'basket',
  meal_site: 'restaurant',
  school_program: 'nutrition',
  mobile: 'bus',
  other: 'heart',
} as const;
