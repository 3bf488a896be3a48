import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {fontFamily, typography} from '../../theme/tokens';

/** Layouts are designed for system text sizes up to this factor. */
export const MAX_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'primary' | 'supporting' | 'caption' | 'accent' | 'onAccent';
  /** Overrides `tone` with a colour from the theme. */
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  const accent = useAccent();
  const toneColor = tone === 'accent' ? accent.foreground : colors[tone];

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'reading' ? 1 : MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: color ?? toneColor},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontFamily, includeFontPadding: false},
  // iOS does not scale a fixed line height, and would shrink the font to 4 points.
  fitted: {lineHeight: undefined},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
