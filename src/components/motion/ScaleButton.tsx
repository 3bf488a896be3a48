import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {sizes, spacing} from '../../theme/tokens';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

interface ScaleButtonProps {
  /** Such as "±2 g". */
  range: string;
  isAutomatic: boolean;
  onPress(): void;
}

export const ScaleButton = memo(
  ({range, isAutomatic, onPress}: ScaleButtonProps) => {
    const {colors} = useTheme();
    const accent = useAccent();
    const color = isAutomatic ? colors.supporting : accent.foreground;
    const text = `${isAutomatic ? 'Auto' : 'Fixed'} ${range}`;

    return (
      <Touchable
        label={`Scale: ${text}`}
        accessibilityHint="Selects the next scale"
        onPress={onPress}
        style={styles.button}
      >
        <Text variant="supporting" color={color} isTabular>
          {text}
        </Text>
        <ChevronsUpDown size={14} color={color} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
