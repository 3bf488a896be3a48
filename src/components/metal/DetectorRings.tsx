import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useAccent} from '../../theme/ThemeContext';
import {radius} from '../../theme/tokens';

/** Outermost first. `scales` holds a ring's scale at strength 0 and at strength 1. */
const RINGS = [
  {opacity: 0.35, scales: [0.86, 1]},
  {opacity: 0.6, scales: [0.79, 0.87]},
  {opacity: 1, scales: [0.72, 0.72]},
];

interface DetectorRingsProps {
  strength: SharedValue<number>;
}

function Ring({
  strength,
  opacity,
  scales,
}: DetectorRingsProps & (typeof RINGS)[number]) {
  const accent = useAccent();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(strength.get(), [0, 1], scales)}],
  }));

  return (
    <Animated.View
      style={[
        styles.ring,
        {opacity, backgroundColor: accent.tint, borderColor: accent.outline},
        scaleStyle,
      ]}
    />
  );
}

/** Concentric rings that fill their parent and spread as `strength` rises. */
export const DetectorRings = memo(({strength}: DetectorRingsProps) =>
  RINGS.map(ring => <Ring key={ring.opacity} strength={strength} {...ring} />),
);

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
