import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import Animated from 'react-native-reanimated';
import {usePressScale} from '../../hooks/usePressScale';
import {useStores} from '../../hooks/useStores';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing, typography} from '../../theme/tokens';
import {MAX_FONT_SCALE} from './Text';

const ICON_SIZE = 18;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: 'filled' | 'outlined' | 'tinted';
  /** A 44-point pill, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'filled',
  isCompact,
  isDisabled,
  style,
}: ButtonProps) {
  const {haptics} = useStores().services;
  const {colors} = useTheme();
  const accent = useAccent();
  const {animatedStyle, onPressIn, onPressOut} = usePressScale();
  const {background, foreground, border} = {
    filled: {
      background: accent.fill,
      foreground: colors.onAccent,
      border: accent.fill,
    },
    outlined: {
      background: colors.card,
      foreground: colors.primary,
      border: colors.outline,
    },
    tinted: {
      background: accent.tint,
      foreground: accent.foreground,
      border: accent.outline,
    },
  }[variant];

  return (
    <Animated.View style={[style, animatedStyle]}>
      <PaperButton
        mode="outlined"
        compact
        accessibilityLabel={accessibilityLabel}
        textColor={foreground}
        disabled={isDisabled}
        icon={Icon && createIconRenderer(Icon)}
        onPress={() => {
          onPress();
          haptics.playTick();
        }}
        onPressIn={onPressIn}
        onPressOut={onPressOut}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{
          backgroundColor: isDisabled ? colors.control : background,
          borderColor: isDisabled ? colors.outline : border,
          borderRadius: isCompact ? sizes.touchTarget / 2 : radius.button,
        }}
        contentStyle={isCompact ? styles.compactContent : styles.content}
        labelStyle={styles.label}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

function createIconRenderer(Icon: LucideIcon) {
  return ({color}: {color: string}) => <Icon size={ICON_SIZE} color={color} />;
}

const styles = StyleSheet.create({
  content: {minHeight: sizes.button},
  compactContent: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
  label: {...typography.bodyStrong, fontVariant: ['tabular-nums']},
});
