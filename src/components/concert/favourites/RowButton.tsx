import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {useStores} from '../../../hooks/useStores';

const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 3000;
const ACCESSIBILITY_ACTIONS = [
  {name: 'activate'},
  {name: 'delete', label: 'Delete'},
];

interface RowButtonProps {
  label: string;
  hint?: string;
  onPress(): void;
  /** A screen reader's alternative to the swipe. */
  onDelete(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A button inside a swipeable row: a tap gesture, which the swipe cancels.
 * Gesture Handler's own Pressable drops custom accessibility actions on iOS.
 */
export function RowButton({
  label,
  hint,
  onPress,
  onDelete,
  style,
  children,
}: RowButtonProps) {
  const {haptics} = useStores().services;
  const [isPressed, setIsPressed] = useState(false);
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: MAX_TAP_DISTANCE,
    maxDuration: MAX_TAP_DURATION_MS,
    onBegin: () => setIsPressed(true),
    onActivate: () => {
      onPress();
      haptics.playTick();
    },
    onFinalize: () => setIsPressed(false),
  });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onPress()
        }
        style={[style, isPressed && styles.pressed]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
});
