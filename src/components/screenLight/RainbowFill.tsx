import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {clamp} from '../../domain/math/clamp';
import {useAccessibility} from '../../hooks/useAccessibility';
import {fixedColors} from '../../theme/tokens';

const CYCLE_MS = 12_000;
const REDUCED_MOTION_CYCLE_MS = 36_000;

/** The first hue is repeated on top, so that the loop has no jump. */
const LAYER_COLORS = [...fixedColors.rainbow, fixedColors.rainbow[0]];

function HueLayer({
  index,
  position,
}: {
  index: number;
  position: SharedValue<number>;
}) {
  const animatedStyle = useAnimatedStyle(() => {
    const isCovered = position.value >= index + 1;
    return {opacity: isCovered ? 0 : clamp(position.value - index + 1, 0, 1)};
  });
  return (
    <Animated.View
      testID="rainbow-layer"
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: LAYER_COLORS[index]},
        animatedStyle,
      ]}
    />
  );
}

/** Cycles through the hues by fading each layer in over the previous one. */
export function RainbowFill() {
  const {isMotionReduced} = useAccessibility();
  const position = useSharedValue(0);

  useEffect(() => {
    const cycle = withTiming(fixedColors.rainbow.length, {
      duration: isMotionReduced ? REDUCED_MOTION_CYCLE_MS : CYCLE_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    position.set(0);
    position.set(withRepeat(cycle, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(position);
  }, [position, isMotionReduced]);

  return LAYER_COLORS.map((_, index) => (
    <HueLayer key={index} index={index} position={position} />
  ));
}
