import {memo} from 'react';
import {PixelRatio, Platform, StyleSheet, Text} from 'react-native';
import type {TextRun} from '../../../domain/concert/text/layoutText';
import {getTextBox} from '../../../domain/concert/text/textBox';
import type {Point} from '../../../domain/concert/viewport';
import {FONT_STYLE} from './bannerStyles';
import {Sprite} from './Sprite';

export interface RunSpriteProps extends Point {
  run: TextRun;
  color: string;
  fontSize: number;
}

const GLOW_RADIUS_EM = 0.19;
/** Android takes `textShadowRadius` in physical pixels. */
const SHADOW_UNITS_PER_POINT = Platform.OS === 'android' ? PixelRatio.get() : 1;

function TextSprite({
  run,
  x,
  y,
  color,
  fontSize,
  hasGlow,
}: RunSpriteProps & {hasGlow: boolean}) {
  const box = getTextBox(run, fontSize, hasGlow, PixelRatio.get());
  const glowStyle = {
    textShadowColor: color,
    // iOS draws no shadow without an offset.
    textShadowOffset: {width: 0, height: 0},
    textShadowRadius: GLOW_RADIUS_EM * box.fontSize * SHADOW_UNITS_PER_POINT,
  };

  return (
    <Sprite
      testID="banner-text-box"
      x={x}
      y={y}
      width={box.width}
      height={box.height}
      scale={box.scale}
    >
      <Text
        testID={hasGlow ? 'banner-glow' : 'banner-glyph'}
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="clip"
        style={[
          styles.text,
          {color, fontSize: box.fontSize, lineHeight: box.height},
          hasGlow && glowStyle,
        ]}
      >
        {run.text}
      </Text>
    </Sprite>
  );
}

export const GlyphSprite = memo((props: RunSpriteProps) => (
  <TextSprite {...props} hasGlow={false} />
));

/** Emoji get no glow, which would tint them. */
export const GlowSprite = memo((props: RunSpriteProps) =>
  props.run.isEmoji ? null : <TextSprite {...props} hasGlow />,
);

const styles = StyleSheet.create({
  text: {...FONT_STYLE, textAlign: 'center', includeFontPadding: false},
});
