import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import type {Size} from '../../hooks/useMeasuredSize';
import {useSpringValue} from '../../hooks/useSpringValue';
import {useAccent} from '../../theme/ThemeContext';
import {fixedColors} from '../../theme/tokens';

interface BubbleProps extends Size {
  /** In points from the centre of the parent, which must centre its children. */
  offsetX: number;
  offsetY: number;
}

const BubbleShape = memo(({width, height}: Size) => {
  const accent = useAccent();
  // Inset by one point, so that the canvas does not clip the stroke.
  const outline = {
    x: 1,
    y: 1,
    width: width - 2,
    height: height - 2,
    rx: height / 2 - 1,
  };

  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient id="levelBubble" cx="36%" cy="28%" r="60%">
          <Stop offset={0} stopColor={fixedColors.white} stopOpacity={0.85} />
          <Stop offset={1} stopColor={fixedColors.white} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect
        {...outline}
        fill={accent.fill}
        fillOpacity={0.88}
        stroke={accent.foreground}
      />
      <Rect {...outline} fill="url(#levelBubble)" />
    </Svg>
  );
});

export function Bubble({offsetX, offsetY, ...size}: BubbleProps) {
  const translateX = useSpringValue(offsetX);
  const translateY = useSpringValue(offsetY);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}, {translateY: translateY.get()}],
  }));

  return (
    <Animated.View
      testID="level-bubble"
      style={[styles.bubble, translationStyle]}
    >
      <BubbleShape {...size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {position: 'absolute'},
});
