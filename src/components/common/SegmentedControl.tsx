import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {RadioGroup} from './RadioGroup';
import {Text} from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  style,
  ...groupProps
}: SegmentedControlProps<Value>) {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <RadioGroup
      {...groupProps}
      style={[styles.track, {backgroundColor: colors.control}, style]}
      getOptionStyle={() => styles.target}
      renderOption={(option, isSelected) => (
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
      )}
    />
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
