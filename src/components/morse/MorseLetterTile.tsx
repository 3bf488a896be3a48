import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, spacing} from '../../theme/tokens';
import {Text} from '../common/Text';
import {MorseSymbols} from './MorseSymbols';

interface MorseLetterTileProps {
  character: string;
  code: string;
  /** Index in `code` of the symbol being sent, or null for an inactive letter. */
  activeIndex: number | null;
}

export const MorseLetterTile = memo(
  ({character, code, activeIndex}: MorseLetterTileProps) => {
    const {colors} = useTheme();
    const accent = useAccent();
    const isActive = activeIndex !== null;
    const color = isActive ? colors.onAccent : colors.primary;
    const spokenCode = [...code]
      .map(symbol => (symbol === '-' ? 'dash' : 'dot'))
      .join(' ');

    return (
      <View
        accessible
        role="img"
        aria-label={`${character}: ${spokenCode}`}
        aria-selected={isActive}
        style={[
          styles.tile,
          {backgroundColor: isActive ? accent.fill : colors.control},
        ]}
      >
        <Text variant="title" color={color}>
          {character}
        </Text>
        <MorseSymbols code={code} color={color} activeIndex={activeIndex} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.control,
  },
});
