import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {wrapSignedDegrees} from '../../domain/math/angles';
import {useAccent} from '../../theme/ThemeContext';
import {DialCanvas} from '../tools/DialCanvas';

interface NorthArcProps {
  /** The half of the dial in which this arc shows. */
  side: 'left' | 'right';
  size: number;
  radius: number;
  headingDeg: SharedValue<number>;
}

/**
 * The arc from north to the pointer. A semicircle turns into view from the other,
 * clipped half of the dial, so no path is redrawn as the heading changes.
 */
export function NorthArc({side, size, radius, headingDeg}: NorthArcProps) {
  const accent = useAccent();
  const rotationStyle = useAnimatedStyle(() => {
    const northDeg = wrapSignedDegrees(-headingDeg.get());
    const rotationDeg =
      side === 'left' ? Math.min(0, northDeg) : Math.max(0, northDeg);
    return {transform: [{rotate: `${rotationDeg}deg`}]};
  });
  const sideStyle = {[side]: 0};
  const sweepFlag = side === 'left' ? 1 : 0;

  return (
    <View style={[styles.clip, sideStyle, {width: size / 2, height: size}]}>
      <Animated.View
        style={[
          styles.semicircle,
          sideStyle,
          {width: size, height: size},
          rotationStyle,
        ]}
      >
        <DialCanvas size={size}>
          <Path
            d={`M0 ${-radius}A${radius} ${radius} 0 0 ${sweepFlag} 0 ${radius}`}
            fill="none"
            stroke={accent.foreground}
            strokeWidth={2.4}
          />
        </DialCanvas>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {position: 'absolute', overflow: 'hidden'},
  semicircle: {position: 'absolute'},
});
