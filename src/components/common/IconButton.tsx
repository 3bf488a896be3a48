import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {radius, sizes} from '../../theme/tokens';
import {Touchable} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** Omits the background and the outline. */
  isPlain?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  isPlain,
}: IconButtonProps) {
  const {colors} = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.card,
    borderColor: colors.outline,
  };

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, !isPlain && [styles.outlined, surfaceStyle]]}
    >
      <Icon size={sizes.icon} color={colors.supporting} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {borderRadius: radius.pill, borderWidth: 1},
});
