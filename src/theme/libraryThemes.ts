import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from './themes';
import {fontFamily} from './tokens';

export function createPaperTheme(
  {isDark, colors, accents}: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: {scale: isMotionReduced ? 0 : 1},
    fonts: configureFonts({config: {fontFamily}}),
    colors: {
      ...baseTheme.colors,
      primary: accents.amber.fill,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.primary,
      surfaceDisabled: colors.control,
      onSurfaceDisabled: colors.caption,
      outline: colors.outline,
      outlineVariant: colors.outline,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
  accents,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: accents.amber.foreground,
      background: colors.background,
      card: colors.card,
      text: colors.primary,
      border: colors.outline,
      notification: accents.red.fill,
    },
  };
}
