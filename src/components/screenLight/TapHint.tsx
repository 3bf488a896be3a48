import Pointer from 'lucide-react-native/icons/pointer';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIdleTimeout} from '../../hooks/useIdleTimeout';
import {spacing} from '../../theme/tokens';
import {Pill} from '../common/Pill';

const HINT_DURATION_MS = 3000;

/** Briefly tells how to reach the controls of a fullscreen light. */
export function TapHint() {
  const insets = useSafeAreaInsets();
  const {isIdle} = useIdleTimeout(true, HINT_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isIdle ? 0 : 1),
  }));

  return (
    <Animated.View
      style={[styles.hint, {bottom: insets.bottom + spacing.xl}, animatedStyle]}
    >
      <Pill label="Tap anywhere for controls" icon={Pointer} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {position: 'absolute', alignSelf: 'center', pointerEvents: 'none'},
});
