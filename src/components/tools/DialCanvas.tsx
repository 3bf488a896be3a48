import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

/** A square SVG layer whose coordinates run from -100 to 100 around its centre. */
export function DialCanvas({
  size,
  children,
}: {
  size: number;
  children: ReactNode;
}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      style={styles.layer}
    >
      {children}
    </Svg>
  );
}

/** Converts a length in the coordinates of a `DialCanvas` of `size` to points. */
export function convertDialLength(length: number, size: number): number {
  return (length * size) / 200;
}

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
});
