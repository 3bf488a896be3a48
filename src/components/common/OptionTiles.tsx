import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {RadioGroup} from './RadioGroup';
import {Text} from './Text';

interface OptionTilesProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; icon: LucideIcon}[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few options, each a tile with an icon. */
export function OptionTiles<Value>(props: OptionTilesProps<Value>) {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <RadioGroup
      {...props}
      style={styles.row}
      getOptionStyle={isSelected => [
        styles.tile,
        {
          backgroundColor: isSelected ? accent.tint : colors.card,
          borderColor: isSelected ? accent.outline : colors.outline,
        },
      ]}
      renderOption={(option, isSelected) => {
        const color = isSelected ? accent.foreground : colors.supporting;
        return (
          <>
            <option.icon size={sizes.icon} color={color} />
            <Text
              variant="supportingStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </>
        );
      }}
    />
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
