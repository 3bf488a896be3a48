import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ColorSwatch} from './ColorSwatch';

interface SwatchRowProps {
  swatches: readonly {name: string; color: string}[];
  selectedColor: string | null;
  onChange(color: string): void;
  /** Placed before `swatches`. */
  children?: ReactNode;
}

/** Spreads colour swatches across its width, and scrolls if they do not fit. */
export function SwatchRow({
  swatches,
  selectedColor,
  onChange,
  children,
}: SwatchRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
      {swatches.map(({name, color}) => (
        <ColorSwatch
          key={name}
          label={name}
          color={color}
          isSelected={color === selectedColor}
          onPress={() => onChange(color)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At a width of 320 points, `gap` clips a swatch, which shows that the row scrolls.
  content: {flexGrow: 1, justifyContent: 'space-between', gap: 2},
});
