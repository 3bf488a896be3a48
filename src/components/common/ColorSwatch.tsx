import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {fixedColors, radius, sizes} from '../../theme/tokens';
import {Touchable} from './Touchable';

interface ColorSwatchProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  color?: string;
  /** Fills the swatch in place of `color`. */
  children?: ReactNode;
}

export function ColorSwatch({
  label,
  isSelected,
  onPress,
  color,
  children,
}: ColorSwatchProps) {
  const {colors} = useTheme();

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.ring,
        {borderColor: isSelected ? colors.primary : fixedColors.transparent},
      ]}
    >
      <View
        style={[
          styles.fill,
          {backgroundColor: color, borderColor: colors.outline},
        ]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  fill: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
