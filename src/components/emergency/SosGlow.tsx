import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {fixedColors} from '../../theme/tokens';

/** Drawn small and scaled up, since Android rasterises SVG in software. */
const CANVAS_SIZE = 160;
const SCALE = 4;

export function SosGlow({isSending}: {isSending: boolean}) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSending ? 1 : 0.5),
  }));

  return (
    <Animated.View style={[styles.glow, animatedStyle]}>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id="sosGlow">
            <Stop
              offset="0.15"
              stopColor={fixedColors.sosHighlight}
              stopOpacity={0.42}
            />
            <Stop
              offset="0.55"
              stopColor={fixedColors.sosHighlight}
              stopOpacity={0.14}
            />
            <Stop
              offset="1"
              stopColor={fixedColors.sosHighlight}
              stopOpacity={0}
            />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill="url(#sosGlow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 120,
    alignSelf: 'center',
    pointerEvents: 'none',
    transform: [{scale: SCALE}],
  },
});
