import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useAccent, useTheme} from '../../theme/ThemeContext';

export const RING_TICK_COUNT = 60;

const INNER_RADIUS = 91;
const OUTER_RADIUS = 98;

/** Clockwise from the top. */
const TICK_PATHS = Array.from({length: RING_TICK_COUNT}, (_, index) => {
  const angleRad = (index / RING_TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (pointRadius: number) =>
    `${(pointRadius * Math.sin(angleRad)).toFixed(2)} ${(-pointRadius * Math.cos(angleRad)).toFixed(2)}`;
  return `M${formatPoint(INNER_RADIUS)}L${formatPoint(OUTER_RADIUS)}`;
});

interface TimerRingProps {
  size: number;
  litTickCount: number;
}

export const TimerRing = memo(({size, litTickCount}: TimerRingProps) => {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      strokeWidth={2.2}
      strokeLinecap="round"
      style={styles.ring}
    >
      <Path d={TICK_PATHS.slice(litTickCount).join('')} stroke={colors.track} />
      <Path
        d={TICK_PATHS.slice(0, litTickCount).join('')}
        stroke={accent.foreground}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ring: {position: 'absolute'},
});
