import type {ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {getPulseFrame} from '../../../domain/concert/effects/pulse';
import {LAYER_STYLE} from './bannerStyles';
import type {Scene} from './useScene';

interface PulseLayersProps {
  scene: Scene;
  bloom: ReactNode;
  glow: ReactNode;
  glyphs: ReactNode;
  highlight: ReactNode;
}

/** Scales about the viewport's centre, so that a pulse does not shift the scroll. */
export function PulseLayers({
  scene,
  bloom,
  glow,
  glyphs,
  highlight,
}: PulseLayersProps) {
  const {timeMs, beats} = scene.clock;
  const {intensity} = scene.options;
  const frame = useDerivedValue(() =>
    getPulseFrame(timeMs.get(), intensity, beats.get()),
  );
  const textStyle = useAnimatedStyle(() => ({
    transform: [{scale: frame.get().textScale}],
  }));
  const bloomStyle = useAnimatedStyle(() => ({
    opacity: frame.get().bloomOpacity,
    transform: [{scaleY: frame.get().bloomScale}],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: frame.get().glowOpacity,
  }));
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: frame.get().highlightOpacity,
  }));

  return (
    <Animated.View testID="banner-pulse" style={[LAYER_STYLE, textStyle]}>
      <Animated.View style={[LAYER_STYLE, bloomStyle]}>{bloom}</Animated.View>
      <Animated.View style={[LAYER_STYLE, glowStyle]}>{glow}</Animated.View>
      {glyphs}
      <Animated.View style={[LAYER_STYLE, highlightStyle]}>
        {highlight}
      </Animated.View>
    </Animated.View>
  );
}
