import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAccessibility} from '../../hooks/useAccessibility';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';

const INDICATOR_SIZE = 28;
const RESTING_SCALE = 0.45;

interface BeatRowProps {
  tempoBpm: number | null;
  /** 1 on a beat, then falling to 0. */
  pulse: SharedValue<number>;
}

export function BeatRow({tempoBpm, pulse}: BeatRowProps) {
  const {colors} = useTheme();
  const accent = useAccent();
  const {isMotionReduced} = useAccessibility();
  const hasTempo = tempoBpm !== null;
  const tempoText = formatNumber(tempoBpm);
  const scaleRange = isMotionReduced ? 0 : 1 - RESTING_SCALE;
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{scale: RESTING_SCALE + scaleRange * pulse.get()}],
  }));

  return (
    <View
      accessible
      aria-label={`Beat: ${hasTempo ? `${tempoText} BPM` : 'none'}`}
      style={[styles.row, {borderColor: colors.outline}]}
    >
      <View
        style={[
          styles.circle,
          {backgroundColor: hasTempo ? accent.tint : colors.control},
        ]}
      >
        <Animated.View
          style={[
            styles.circle,
            {backgroundColor: hasTempo ? accent.foreground : colors.caption},
            dotStyle,
          ]}
        />
      </View>
      <Text variant="bodyStrong" style={styles.label}>
        Beat
      </Text>
      {hasTempo ? (
        <Quantity value={tempoText} unit="BPM" />
      ) : (
        <Text variant="supporting" tone="supporting">
          No steady beat
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
  },
  circle: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: radius.pill,
  },
  label: {flex: 1},
});
