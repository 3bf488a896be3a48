import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OptionTilesProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; icon: LucideIcon}[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few options, each a tile with an icon. */
export function OptionTiles<Value>({
  label,
  options,
  value,
  onChange,
}: OptionTilesProps<Value>) {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? accent.foreground : colors.supporting;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              {
                backgroundColor: isSelected ? accent.tint : colors.card,
                borderColor: isSelected ? accent.outline : colors.outline,
              },
            ]}
          >
            <option.icon size={sizes.icon} color={color} />
            <Text
              variant="supportingStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
