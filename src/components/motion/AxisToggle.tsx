import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {sizes} from '../../theme/tokens';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import type {Axis} from './axes';

export const AXIS_BADGE_SIZE = 22;

interface AxisToggleProps {
  axis: Axis;
  isVisible: boolean;
  onToggle(axis: Axis): void;
}

/** Covers its parent, so that the changing value beside it does not re-render it. */
export const AxisToggle = memo(
  ({axis, isVisible, onToggle}: AxisToggleProps) => {
    const {colors} = useTheme();
    const accent = useAccent(axis.accentName);
    const badgeStyle = isVisible
      ? {backgroundColor: accent.tint, borderColor: accent.outline}
      : {borderColor: colors.track};

    return (
      <Touchable
        role="switch"
        label={`Plot ${axis.name}`}
        aria-checked={isVisible}
        onPress={() => onToggle(axis)}
        style={styles.target}
      >
        <View style={[styles.badge, badgeStyle]}>
          <Text
            variant="supportingStrong"
            color={isVisible ? accent.foreground : colors.caption}
            maxFontSizeMultiplier={1}
            style={!isVisible && styles.hidden}
          >
            {axis.name}
          </Text>
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  target: {
    ...StyleSheet.absoluteFill,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  badge: {
    width: AXIS_BADGE_SIZE,
    height: AXIS_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
  },
  hidden: {textDecorationLine: 'line-through'},
});
