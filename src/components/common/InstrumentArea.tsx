import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';

interface InstrumentAreaProps {
  minSize: number;
  maxSize: number;
  /** Receives the side of the largest square that fits, up to `maxSize`. */
  children(size: number): ReactNode;
}

/** Takes a screen's spare height and centres one square instrument in it. */
export function InstrumentArea({
  minSize,
  maxSize,
  children,
}: InstrumentAreaProps) {
  const [{width, height}, handleLayout] = useMeasuredSize({
    width: minSize,
    height: minSize,
  });

  return (
    <View onLayout={handleLayout} style={[styles.area, {flexBasis: minSize}]}>
      <View style={styles.center}>
        {children(Math.floor(Math.min(width, height, maxSize)))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1},
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
