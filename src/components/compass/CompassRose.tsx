import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {Circle, Path} from 'react-native-svg';
import {wrapSignedDegrees} from '../../domain/math/angles';
import {createTickPath, listDialAngles} from '../../domain/math/dial';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {DialCanvas} from '../tools/DialCanvas';
import {SweepArc} from '../tools/SweepArc';
import {CompassLabel} from './CompassLabel';

const OUTER_RADIUS = 93;
const INNER_RADIUS = 50;
const LABEL_ANGLES_DEG = listDialAngles(30);
const MINOR_TICK_PATH = createTickPath(listDialAngles(2), 85, 89);
const MEDIUM_TICK_PATH = createTickPath(listDialAngles(10), 82.5, 89);
const MAJOR_TICK_PATH = createTickPath(LABEL_ANGLES_DEG.slice(1), 80, 89);
const NORTH_TICK_PATH = createTickPath([0], 80, 89);
const POINTER_PATH = 'M-5 -100H5L0 -87Z';

interface CompassRoseProps {
  size: number;
  headingDeg: SharedValue<number>;
}

/** Drawn once; only the transforms of its views follow the heading. */
export const CompassRose = memo(({size, headingDeg}: CompassRoseProps) => {
  const {colors, accents} = useTheme();
  const accent = useAccent();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${-headingDeg.get()}deg`}],
  }));
  const northDeg = useDerivedValue(() => wrapSignedDegrees(-headingDeg.get()));

  return (
    <>
      <Animated.View
        testID="compass-rose"
        style={[StyleSheet.absoluteFill, rotationStyle]}
      >
        <DialCanvas size={size}>
          <Circle
            r={OUTER_RADIUS}
            fill={colors.card}
            stroke={colors.outline}
            strokeWidth={0.7}
          />
          <Circle
            r={INNER_RADIUS}
            fill={colors.background}
            stroke={colors.outline}
            strokeWidth={0.7}
          />
          <Path
            d={MINOR_TICK_PATH}
            stroke={colors.caption}
            strokeOpacity={0.55}
            strokeWidth={0.5}
          />
          <Path
            d={MEDIUM_TICK_PATH}
            stroke={colors.caption}
            strokeWidth={0.7}
          />
          <Path
            d={MAJOR_TICK_PATH}
            stroke={colors.primary}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
          <Path
            d={NORTH_TICK_PATH}
            stroke={accents.red.foreground}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </DialCanvas>
        {LABEL_ANGLES_DEG.map(angleDeg => (
          <CompassLabel
            key={angleDeg}
            dialSize={size}
            angleDeg={angleDeg}
            headingDeg={headingDeg}
          />
        ))}
      </Animated.View>
      <SweepArc
        size={size}
        radius={INNER_RADIUS}
        strokeWidth={2.4}
        color={accent.foreground}
        sweepDeg={northDeg}
      />
      <DialCanvas size={size}>
        <Path d={POINTER_PATH} fill={accent.foreground} />
      </DialCanvas>
    </>
  );
});
