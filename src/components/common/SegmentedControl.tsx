import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.control}, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                {backgroundColor: isSelected ? accent.fill : colors.control},
              ]}
            >
              <Text
                variant="supportingStrong"
                tone={isSelected ? 'onAccent' : 'supporting'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.button},
  target: {flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
