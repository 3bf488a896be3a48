import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {DialCanvas} from '../tools/DialCanvas';

interface RotatingLayerProps {
  size: number;
  angleDeg: SharedValue<number>;
  startDeg?: number;
  /** SVG elements, drawn once at the top of the dial. */
  children: ReactNode;
}

export function RotatingLayer({
  size,
  angleDeg,
  startDeg = 0,
  children,
}: RotatingLayerProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${startDeg + angleDeg.get()}deg`}],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <DialCanvas size={size}>{children}</DialCanvas>
    </Animated.View>
  );
}
