import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {sizes} from '../../theme/tokens';
import {Pill} from './Pill';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
}: ChipProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Pill label={label} icon={icon} isHighlighted={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
