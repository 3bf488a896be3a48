import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {FULL_TURN_DEG} from '../../domain/math/angles';
import {createTickPath, listDialAngles} from '../../domain/math/dial';
import {useAccent, useTheme} from '../../theme/ThemeContext';

export const RING_TICK_COUNT = 60;

const INNER_RADIUS = 91;
const OUTER_RADIUS = 98;

const TICK_ANGLES_DEG = listDialAngles(FULL_TURN_DEG / RING_TICK_COUNT);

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
      <Path
        d={createTickPath(
          TICK_ANGLES_DEG.slice(litTickCount),
          INNER_RADIUS,
          OUTER_RADIUS,
        )}
        stroke={colors.track}
      />
      <Path
        d={createTickPath(
          TICK_ANGLES_DEG.slice(0, litTickCount),
          INNER_RADIUS,
          OUTER_RADIUS,
        )}
        testID="timer-ring"
        stroke={accent.foreground}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ring: {position: 'absolute'},
});
