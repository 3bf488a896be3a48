import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as PaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from './themes';
import {fontFamily} from './tokens';

export function createPaperTheme(
  {isDark, colors, accents}: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  // Paper's Babel plugin cannot map MD3DarkTheme, and would bundle all of Paper.
  return {
    ...PaperTheme,
    dark: isDark,
    animation: {scale: isMotionReduced ? 0 : 1},
    fonts: configureFonts({config: {fontFamily}}),
    colors: {
      ...PaperTheme.colors,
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
