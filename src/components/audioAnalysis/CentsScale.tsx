import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {MAX_OFFSET_CENTS} from '../../domain/audio/notes';
import {formatSignedNumber} from '../../domain/text/formatNumber';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useSpringValue} from '../../hooks/useSpringValue';
import {useTheme} from '../../theme/ThemeContext';
import {radius, spacing} from '../../theme/tokens';
import {Text} from '../common/Text';

/** One tick every 2.5 cents, and a long one every 25. */
const TICK_COUNT = 41;
const MAJOR_TICK_INTERVAL = 10;
const CENTER_TICK_INDEX = (TICK_COUNT - 1) / 2;
const NEEDLE_HEIGHT = 44;
const ESTIMATED_SIZE = {width: 320, height: NEEDLE_HEIGHT};

const Ticks = memo(() => {
  const {colors, accents} = useTheme();

  return (
    <View style={[styles.row, StyleSheet.absoluteFill]}>
      {Array.from({length: TICK_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            index % MAJOR_TICK_INTERVAL === 0 ? styles.majorTick : styles.tick,
            index === CENTER_TICK_INDEX
              ? {backgroundColor: accents.green.foreground}
              : [styles.faint, {backgroundColor: colors.caption}],
          ]}
        />
      ))}
    </View>
  );
});

interface CentsScaleProps {
  /** Null hides the needle. */
  offsetCents: number | null;
  needleColor: string;
}

export function CentsScale({offsetCents, needleColor}: CentsScaleProps) {
  const [{width}, handleLayout] = useMeasuredSize(ESTIMATED_SIZE);
  const needleCents = useSpringValue(offsetCents ?? 0);
  const opacity = useSpringValue(offsetCents === null ? 0 : 1);
  const needleStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      {translateX: (needleCents.get() / MAX_OFFSET_CENTS) * (width / 2)},
    ],
  }));

  return (
    <View aria-hidden style={styles.scale}>
      <View onLayout={handleLayout} style={styles.track}>
        <Ticks />
        <Animated.View
          style={[styles.needle, {backgroundColor: needleColor}, needleStyle]}
        />
      </View>
      <View style={styles.row}>
        {[-MAX_OFFSET_CENTS, 0, MAX_OFFSET_CENTS].map(cents => (
          <Text key={cents} variant="caption" tone="caption" isTabular>
            {formatSignedNumber(cents)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {alignSelf: 'stretch', gap: spacing.xs, marginHorizontal: spacing.lg},
  track: {alignItems: 'center'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: {width: 1, height: 16},
  majorTick: {width: 2, height: 32, borderRadius: radius.pill},
  faint: {opacity: 0.6},
  needle: {width: 5, height: NEEDLE_HEIGHT, borderRadius: radius.pill},
});
