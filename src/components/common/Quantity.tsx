import {StyleSheet} from 'react-native';
import {Text} from './Text';

interface QuantityProps {
  value: string;
  unit?: string;
  /** `reading` is a screen's dominant number. */
  variant?: 'reading' | 'value';
}

/** A number followed by its smaller unit. */
export function Quantity({value, unit, variant = 'value'}: QuantityProps) {
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit !== undefined && (
        <Text
          variant={variant}
          tone="supporting"
          adjustsFontSizeToFit
          style={variant === 'reading' ? styles.readingUnit : styles.valueUnit}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  readingUnit: {fontSize: 20, fontWeight: '400', letterSpacing: 0},
  valueUnit: {fontSize: 13, fontWeight: '400'},
});
