import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from './Touchable';

interface RadioGroupProps<Value, Option> {
  label: string;
  options: readonly (Option & {value: Value; label: string})[];
  value: Value | null;
  onChange(value: Value): void;
  style: StyleProp<ViewStyle>;
  getOptionStyle(isSelected: boolean): StyleProp<ViewStyle>;
  renderOption(option: Option, isSelected: boolean): ReactNode;
}

/** The roles and selection of a single choice. The caller supplies its appearance. */
export function RadioGroup<Value, Option>({
  label,
  options,
  value,
  onChange,
  style,
  getOptionStyle,
  renderOption,
}: RadioGroupProps<Value, Option>) {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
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
            style={getOptionStyle(isSelected)}
          >
            {renderOption(option, isSelected)}
          </Touchable>
        );
      })}
    </View>
  );
}
