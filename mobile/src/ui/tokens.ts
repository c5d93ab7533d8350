export const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEFF3',
  text: '#0D1321',
  textSecondary: '#566074',
  textInverse: '#FFFFFF',
  divider: '#E3E6EC',
  inputBorder: '#8A93A3',
  accent: '#1F5AF0',
  accentTint: '#E8EFFF',
  success: '#0B7445',
  successTint: '#E2F5EA',
  warning: '#8F5400',
  warningTint: '#FFF1D6',
  danger: '#BE2525',
  dangerTint: '#FDEBEA',
  brand: '#1F5AF0',
  onBrand: '#FFFFFF',
  liveMarker: '#1F5AF0',
  staleMarker: '#7C8596',
  mapLand: '#EFF0EC',
  mapWater: '#CADDF0',
  mapBorder: '#C4C8CF',
  backdrop: 'rgba(13, 19, 33, 0.48)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B0F17',
  surface: '#161C28',
  surfaceMuted: '#232B3B',
  text: '#F3F5F9',
  textSecondary: '#A3ADBF',
  textInverse: '#0D1321',
  divider: '#2A3345',
  inputBorder: '#6B768A',
  accent: '#7EA6FF',
  accentTint: '#1B2A4D',
  success: '#55D296',
  successTint: '#12301F',
  warning: '#F4BD5E',
  warningTint: '#382A0E',
  danger: '#FF8F87',
  dangerTint: '#3D1817',
  mapLand: '#202836',
  mapWater: '#0D1524',
  mapBorder: '#3B465B',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16 } as const;

export const radii = { input: 12, button: 14, card: 18, sheet: 26, full: 999 } as const;

export const sizes = { touchTarget: 44, input: 48, button: 54, driverButton: 72, header: 56 } as const;

export const shadows = {
  floating: '0 2px 10px rgba(6, 10, 20, 0.16)',
  sheet: '0 -4px 18px rgba(6, 10, 20, 0.12)',
} as const;

export const MOTION_DURATION_MS = 220;

// Android does not select a custom font's file by `fontWeight`, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  amount: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 48, letterSpacing: -1.2 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  price: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  driverButton: { fontFamily: fontFamilies.semiBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  pill: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 16 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} as const;
