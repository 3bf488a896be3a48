import {memo, useId} from 'react';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {getBloomColor} from '../../../domain/concert/colors';
import {getBloomDiameter} from '../../../domain/concert/effects/bloom';
import {Sprite} from './Sprite';
import type {RunSpriteProps} from './TextSprite';

/** Android draws SVG in software, so the bitmap is small and then enlarged. */
const BITMAP_SIZE = 64;
/** Samples of a Gaussian, from the centre to the edge. */
const STOP_OPACITIES = [0.36, 0.33, 0.26, 0.18, 0.1, 0.05, 0.02, 0.006, 0];

/** A soft disc of the run's colour, behind the text. */
export const BloomSprite = memo(({x, y, color, fontSize}: RunSpriteProps) => {
  const gradientId = useId();
  const bloomColor = getBloomColor(color);

  return (
    <Sprite
      x={x}
      y={y}
      width={BITMAP_SIZE}
      height={BITMAP_SIZE}
      scale={getBloomDiameter(fontSize) / BITMAP_SIZE}
    >
      <Svg width={BITMAP_SIZE} height={BITMAP_SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            {STOP_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (STOP_OPACITIES.length - 1)}
                stopColor={bloomColor}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </Sprite>
  );
});
