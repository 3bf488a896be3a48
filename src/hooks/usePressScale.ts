import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.85;
const SPRING = {damping: 22, stiffness: 420, mass: 0.7};

/** Returns the animated style and the handlers of a control's pressed state. */
export function usePressScale() {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * Math.max(0, progress.value),
    transform: [{scale: 1 - (1 - PRESSED_SCALE) * progress.value}],
  }));

  return {
    animatedStyle,
    onPressIn: () => progress.set(withSpring(1, SPRING)),
    onPressOut: () => progress.set(withSpring(0, SPRING)),
  };
}
