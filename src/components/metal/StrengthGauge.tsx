import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';
import {Card} from '../common/Card';

export const GAUGE_HEIGHT = 62;

/** Red starts halfway, where the strength passes the alert threshold. */
const SEGMENT_ACCENT_NAMES = [
  ...Array<AccentName>(8).fill('green'),
  ...Array<AccentName>(7).fill('yellow'),
  ...Array<AccentName>(15).fill('red'),
];

const Segments = memo(({litCount}: {litCount: number}) => {
  const {accents} = useTheme();
  return SEGMENT_ACCENT_NAMES.map((accentName, index) => {
    const {fill, tint} = accents[accentName];
    return (
      <View
        key={index}
        style={[
          styles.segment,
          index < litCount
            ? {backgroundColor: fill}
            : [styles.unlit, {backgroundColor: tint}],
        ]}
      />
    );
  });
});

/** A bar gauge of `strength`, from 0 to 1. */
export function StrengthGauge({strength}: {strength: number}) {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Signal strength"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(strength * 100)}
      style={styles.card}
    >
      <Segments litCount={Math.round(strength * SEGMENT_ACCENT_NAMES.length)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {height: GAUGE_HEIGHT, flexDirection: 'row', gap: 3},
  segment: {flex: 1, borderRadius: 3},
  unlit: {marginVertical: 4},
});
