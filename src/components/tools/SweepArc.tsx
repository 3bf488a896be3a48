import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {clamp} from '../../domain/math/clamp';
import {DialCanvas} from './DialCanvas';

const SEMICIRCLE_DEG = 180;

interface SweepArcProps {
  size: number;
  /** `radius` and `strokeWidth` are in the coordinates of a `DialCanvas`. */
  radius: number;
  strokeWidth: number;
  color: string;
  /** Clockwise when positive. Beyond one turn the ring is full. */
  sweepDeg: DerivedValue<number>;
  /** Clockwise from the top. */
  startDeg?: number;
}

/** A left semicircle that turns into view in the right half of the dial. */
function ArcHalf({
  size,
  radius,
  strokeWidth,
  color,
  sweepDeg,
  offsetDeg,
}: SweepArcProps & {offsetDeg: number}) {
  const rotationStyle = useAnimatedStyle(() => {
    const remainingDeg = Math.abs(sweepDeg.get()) - offsetDeg;
    return {
      opacity: remainingDeg > 0 ? 1 : 0,
      transform: [{rotate: `${clamp(remainingDeg, 0, SEMICIRCLE_DEG)}deg`}],
    };
  });

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        {transform: [{rotate: `${offsetDeg}deg`}]},
      ]}
    >
      <View style={styles.rightHalf}>
        <Animated.View
          style={[
            styles.semicircle,
            {width: size, height: size},
            rotationStyle,
          ]}
        >
          <DialCanvas size={size}>
            <Path
              d={`M0 ${-radius}A${radius} ${radius} 0 0 0 0 ${radius}`}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
            />
          </DialCanvas>
        </Animated.View>
      </View>
    </View>
  );
}

/** An arc that grows by transforms alone, so that no path is redrawn per frame. */
export function SweepArc({startDeg = 0, ...arcProps}: SweepArcProps) {
  const {sweepDeg} = arcProps;
  const directionStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: `${startDeg}deg`},
      {scaleX: sweepDeg.get() < 0 ? -1 : 1},
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, directionStyle]}>
      <ArcHalf {...arcProps} offsetDeg={0} />
      <ArcHalf {...arcProps} offsetDeg={SEMICIRCLE_DEG} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rightHalf: {...StyleSheet.absoluteFill, left: '50%', overflow: 'hidden'},
  semicircle: {position: 'absolute', right: 0},
});
