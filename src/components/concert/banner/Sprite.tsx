import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../../domain/concert/viewport';

interface SpriteProps extends Point {
  width: number;
  height: number;
  scale?: number;
  testID?: string;
  children: ReactNode;
}

/** Content that is drawn once into a texture, and centred on a point of its layer. */
export function Sprite({
  x,
  y,
  width,
  height,
  scale = 1,
  ...viewProps
}: SpriteProps) {
  const transform = [{translateX: x}, {translateY: y}, {scale}];
  return (
    <View
      {...viewProps}
      collapsable={false}
      renderToHardwareTextureAndroid
      style={[styles.sprite, {width, height, transform}]}
    />
  );
}

const styles = StyleSheet.create({
  sprite: {position: 'absolute'},
});
