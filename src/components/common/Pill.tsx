import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';
import {radius, spacing} from '../../theme/tokens';
import {Text} from './Text';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  isHighlighted?: boolean;
  accentName?: AccentName;
}

/** A short status. `Chip` is its pressable form. */
export function Pill({
  label,
  icon: Icon,
  isHighlighted,
  accentName,
}: PillProps) {
  const {colors} = useTheme();
  const accent = useAccent(accentName);
  const color = isHighlighted ? accent.foreground : colors.supporting;

  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: isHighlighted ? accent.tint : colors.card,
          borderColor: isHighlighted ? accent.outline : colors.outline,
        },
      ]}
    >
      {Icon && <Icon size={16} color={color} />}
      <Text
        variant="supportingStrong"
        color={color}
        isTabular
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
