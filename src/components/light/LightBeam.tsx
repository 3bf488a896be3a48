import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {useAccent} from '../../theme/ThemeContext';

/** The artwork is drawn small and scaled up, since Android rasterises SVG in software. */
const CANVAS_SIZE = 240;
const CANVAS_RADIUS = CANVAS_SIZE / 2;
const FULL_DIAMETER = 820;

/** Overlapping wedges of growing width give the beam a soft edge without a blur. */
const WEDGE_PATHS = Array.from({length: 12}, (_, index) => {
  const halfWidth = 50 + index * 2.8;
  return `M0 14L${-halfWidth} ${-CANVAS_RADIUS}H${halfWidth}Z`;
});

const BeamArtwork = memo(({color}: {color: string}) => (
  <Svg
    width={CANVAS_SIZE}
    height={CANVAS_SIZE}
    viewBox={`${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
  >
    <Defs>
      <RadialGradient
        id="beamGlow"
        cx={0}
        cy={0}
        r={CANVAS_RADIUS}
        gradientUnits="userSpaceOnUse"
      >
        <Stop offset="0.15" stopColor={color} stopOpacity={0.5} />
        <Stop offset="0.3" stopColor={color} stopOpacity={0.2} />
        <Stop offset="0.45" stopColor={color} stopOpacity={0.09} />
        <Stop offset="0.8" stopColor={color} stopOpacity={0} />
      </RadialGradient>
      <RadialGradient
        id="beamWedge"
        cx={0}
        cy={0}
        r={CANVAS_RADIUS}
        gradientUnits="userSpaceOnUse"
      >
        <Stop offset="0.2" stopColor={color} stopOpacity={0.034} />
        <Stop offset="0.85" stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <Circle r={CANVAS_RADIUS} fill="url(#beamGlow)" />
    {WEDGE_PATHS.map(path => (
      <Path key={path} d={path} fill="url(#beamWedge)" />
    ))}
  </Svg>
));

interface LightBeamProps {
  /** 0 while the light is off, and 1 at full strength. */
  intensity: number;
  /** Distance from the top of the screen to the centre of the power button. */
  centerY: number;
}

export function LightBeam({intensity, centerY}: LightBeamProps) {
  const accent = useAccent();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(intensity === 0 ? 0 : 0.2 + 0.8 * intensity),
    transform: [
      {
        scale: withTiming(
          (FULL_DIAMETER / CANVAS_SIZE) * (0.75 + 0.25 * intensity),
        ),
      },
    ],
  }));

  return (
    <Animated.View
      testID="light-beam"
      style={[styles.beam, {top: centerY - CANVAS_RADIUS}, animatedStyle]}
    >
      <BeamArtwork color={accent.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  beam: {position: 'absolute', alignSelf: 'center', pointerEvents: 'none'},
});
