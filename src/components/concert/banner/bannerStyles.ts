import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';
import type {SpriteFrame} from '../../../domain/concert/effects/sprites';
import {fontFamily} from '../../../theme/tokens';

/** Fills the banner and centres its children, which transforms then position. */
export const LAYER_STYLE = {
  ...StyleSheet.absoluteFill,
  alignItems: 'center',
  justifyContent: 'center',
} satisfies ViewStyle;

export const FONT_STYLE = {fontFamily, fontWeight: '900'} satisfies TextStyle;

/** A layer of one point, for particles: a full-size one would be costly to fade. */
export const PARTICLE_STYLE = {
  position: 'absolute',
  width: 1,
  height: 1,
  alignItems: 'center',
  justifyContent: 'center',
} satisfies ViewStyle;

export function getFrameStyle({
  x,
  y,
  scale,
  rotationDeg,
  opacity,
}: SpriteFrame) {
  'worklet';
  return {
    opacity,
    transform: [
      {translateX: x},
      {translateY: y},
      {rotate: `${rotationDeg.toFixed(2)}deg`},
      {scale},
    ],
  };
}
