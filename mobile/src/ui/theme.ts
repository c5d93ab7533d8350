import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, radii, shadows, sizes, spacing, type Colors } from './tokens';

/** The meaning of a status colour. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** The colour of text or an icon. */
export type TextTone = Tone | 'primary' | 'secondary' | 'inverse' | 'onBrand';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  textColors: Record<TextTone, string>;
  tintColors: Record<Tone, string>;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  shadows: typeof shadows;
}

function createTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  const textColors = {
    primary: colors.text,
    secondary: colors.textSecondary,
    inverse: colors.textInverse,
    onBrand: colors.onBrand,
    neutral: colors.textSecondary,
    accent: colors.accent,
    success: colors.success,
    warning: colors.warning,
    danger: colors.danger,
  };
  const tintColors = {
    neutral: colors.surfaceMuted,
    accent: colors.accentTint,
    success: colors.successTint,
    warning: colors.warningTint,
    danger: colors.dangerTint,
  };
  return { scheme, colors, textColors, tintColors, spacing, radii, sizes, shadows };
}

const lightTheme = createTheme('light', lightColors);
const darkTheme = createTheme('dark', darkColors);

export const ThemeContext = createContext(lightTheme);

/** For the provider only: one subscription switches every component in the same render. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
