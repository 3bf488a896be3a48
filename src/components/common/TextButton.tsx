import {StyleSheet} from 'react-native';
import {useAccent} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';
import {sizes} from '../../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  accentName?: AccentName;
}

export function TextButton({label, onPress, accentName}: TextButtonProps) {
  const accent = useAccent(accentName);
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color={accent.foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
