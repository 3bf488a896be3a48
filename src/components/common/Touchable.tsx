import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {usePressScale} from '../../hooks/usePressScale';
import {useStores} from '../../hooks/useStores';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'onPressIn' | 'onPressOut'
> {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of custom controls: a labelled button with a spring and a haptic tick. */
export function Touchable({
  label,
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const {haptics} = useStores().services;
  const {animatedStyle, onPressIn, onPressOut} = usePressScale();

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => {
        onPress();
        haptics.playTick();
      }}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      style={[style, animatedStyle]}
    />
  );
}
