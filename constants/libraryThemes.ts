import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, typeScale } from './theme';

const paperFonts = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } });

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: {
    ...paperFonts,
    bodySmall: { ...paperFonts.bodySmall, ...typeScale.body },
    titleSmall: { ...paperFonts.titleSmall, ...typeScale.title, fontFamily: fonts.medium },
  },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    primaryContainer: colors.tile,
    onPrimaryContainer: colors.primary,
    secondary: colors.accent,
    secondaryContainer: colors.tint,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.page,
    onSurface: colors.ink,
    // The calendar draws this at 70% opacity.
    onSurfaceVariant: colors.ink,
    outline: colors.input,
    outlineVariant: colors.divider,
    error: colors.danger,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};

export const navigationTheme: NavigationTheme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.divider,
    notification: colors.danger,
  },
  // Each weight is its own font family, so fontWeight stays normal.
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};
