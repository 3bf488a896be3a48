import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius} from '../../theme/tokens';
import {RowContent, type RowContentProps} from './RowContent';
import {Touchable} from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Omit<RowContentProps, 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({value, onChange, ...contentProps}: SwitchRowProps) {
  const {colors} = useTheme();
  const accent = useAccent();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 160})},
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps}>
        <View
          style={[
            styles.track,
            {backgroundColor: value ? accent.fill : colors.track},
          ]}
        >
          <Animated.View
            style={[styles.thumb, {backgroundColor: colors.thumb}, thumbStyle]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill},
});
