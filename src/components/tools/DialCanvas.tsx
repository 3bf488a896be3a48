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

/** A `DialCanvas` of `dialSize` points is 200 dial units wide. */
export function convertDialUnitsToPoints(
  dialUnits: number,
  dialSize: number,
): number {
  return (dialUnits * dialSize) / 200;
}

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
});
