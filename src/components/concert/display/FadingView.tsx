import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

const FADE_DURATION_MS = 220;

interface FadingViewProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children. While hidden, they receive no touches. */
export function FadingView({isVisible, style, children}: FadingViewProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: FADE_DURATION_MS}),
  }));

  return (
    <View aria-hidden={!isVisible} style={[style, !isVisible && styles.hidden]}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {pointerEvents: 'none'},
});
