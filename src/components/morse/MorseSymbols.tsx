import {StyleSheet, View} from 'react-native';
import {radius} from '../../theme/tokens';

const DOT_SIZE = 6;
const INACTIVE_OPACITY = 0.35;

interface MorseSymbolsProps {
  /** Dots and dashes, for example `.-`. */
  code: string;
  color: string;
  /** Dims every other symbol. Null shows all of them equally. */
  activeIndex?: number | null;
}

export function MorseSymbols({
  code,
  color,
  activeIndex = null,
}: MorseSymbolsProps) {
  return (
    <View style={styles.row}>
      {[...code].map((symbol, index) => (
        <View
          key={index}
          testID={index === activeIndex ? `active-symbol-${index}` : undefined}
          style={[
            styles.dot,
            symbol === '-' && styles.dash,
            activeIndex !== null && index !== activeIndex && styles.inactive,
            {backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: DOT_SIZE / 2},
  dot: {width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill},
  dash: {width: DOT_SIZE * 2.5},
  inactive: {opacity: INACTIVE_OPACITY},
});
