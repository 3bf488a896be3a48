import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useAccent} from '../../theme/ThemeContext';
import {radius as cornerRadius} from '../../theme/tokens';
import {Text} from '../common/Text';
import {convertDialUnitsToPoints} from '../tools/DialCanvas';
import {SweepArc} from '../tools/SweepArc';
import type {Axis} from './axes';

export const RING_WIDTH = 8;
const MARKER_DIAMETER = 13;

interface AxisRingProps {
  size: number;
  radius: number;
  axis: Axis;
  angleDeg: SharedValue<number>;
}

/** The angle turned about one axis, as an arc that ends in the axis's letter. */
export const AxisRing = memo(
  ({size, radius, axis, angleDeg}: AxisRingProps) => {
    const accent = useAccent(axis.accentName);
    const markerSize = convertDialUnitsToPoints(MARKER_DIAMETER, size);
    const markerOffset = convertDialUnitsToPoints(radius, size);
    const markerStyle = useAnimatedStyle(() => ({
      transform: [
        {rotate: `${angleDeg.get()}deg`},
        {translateY: -markerOffset},
        {rotate: `${-angleDeg.get()}deg`},
      ],
    }));

    return (
      <>
        <SweepArc
          size={size}
          radius={radius}
          strokeWidth={RING_WIDTH}
          color={accent.fill}
          sweepDeg={angleDeg}
        />
        <Animated.View
          style={[
            styles.marker,
            {width: markerSize, height: markerSize},
            {backgroundColor: accent.fill},
            markerStyle,
          ]}
        >
          <Text
            variant="label"
            tone="onAccent"
            maxFontSizeMultiplier={1}
            style={styles.letter}
          >
            {axis.name}
          </Text>
        </Animated.View>
      </>
    );
  },
);

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    minWidth: 15,
    minHeight: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
  letter: {letterSpacing: 0},
});
