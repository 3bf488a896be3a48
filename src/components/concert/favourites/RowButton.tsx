import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {useStores} from '../../../hooks/useStores';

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
 * A button inside a swipeable row. Gesture Handler's Pressable yields to the swipe,
 * but has no custom accessibility actions on iOS, so an inner view holds them.
 */
export function RowButton({
  label,
  hint,
  onPress,
  onDelete,
  ...viewProps
}: RowButtonProps) {
  const {haptics} = useStores().services;

  return (
    <Pressable
      accessible={false}
      role="none"
      onPress={() => {
        onPress();
        haptics.playTick();
      }}
      style={({pressed}) => pressed && styles.pressed}
    >
      <View
        {...viewProps}
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'delete' ? onDelete() : onPress()
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
});
