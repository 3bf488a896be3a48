import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useAccent, useTheme} from '../../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../../theme/tokens';
import {Text} from '../../common/Text';

/** A swipe that uncovers the whole label deletes the row. */
const LABEL_WIDTH = 88;
const SLIDE_SPRING = {mass: 1, damping: 40, stiffness: 500};

function DeleteBackground({progress}: {progress: SharedValue<number>}) {
  const {colors} = useTheme();
  const {fill} = useAccent('red');
  // Hidden at rest, when it would show as a fringe around the row's corners.
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.background, {backgroundColor: fill}, animatedStyle]}
    >
      <View style={styles.label}>
        <Trash size={sizes.icon} color={colors.onAccent} />
        <Text variant="supportingStrong" tone="onAccent">
          Delete
        </Text>
      </View>
    </Animated.View>
  );
}

const renderBackground = (progress: SharedValue<number>) => (
  <DeleteBackground progress={progress} />
);

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}) {
  return (
    <Swipeable
      rightThreshold={LABEL_WIDTH}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      renderRightActions={renderBackground}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: {borderRadius: radius.card},
  background: {flex: 1, alignItems: 'flex-end', justifyContent: 'center'},
  label: {width: LABEL_WIDTH, alignItems: 'center', gap: spacing.xs},
});
