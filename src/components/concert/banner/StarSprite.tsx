import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {
  getStarBounds,
  type Star,
} from '../../../domain/concert/effects/sprites';
import {fixedColors} from '../../../theme/tokens';
import {Sprite} from './Sprite';

const PATH_RADIUS = 100;
const STAR_PATH =
  'M0-100C4-10 10-4 100 0C10 4 4 10 0 100C-4 10-10 4-100 0C-10-4-4-10 0-100Z';
const HALO_RADIUS = 95;

interface StarSpriteProps {
  stars: Star[];
  palette: string[];
}

/** Four-point stars with white cores, tinted rays and halos, in one bitmap. */
export function StarSprite({stars, palette}: StarSpriteProps) {
  const id = useId();
  const {x, y, width, height} = getStarBounds(stars);
  const getColorIndex = (star: Star) => star.colorIndex % palette.length;
  const colorIndexes = [...new Set(stars.map(getColorIndex))];

  return (
    <Sprite testID="banner-stars" x={x} y={y} width={width} height={height}>
      <Svg
        width={width}
        height={height}
        viewBox={`${x - width / 2} ${y - height / 2} ${width} ${height}`}
      >
        <Defs>
          {colorIndexes.flatMap(index => [
            <RadialGradient key={`rays${index}`} id={`${id}rays${index}`}>
              <Stop offset={0.1} stopColor={fixedColors.white} />
              <Stop offset={0.45} stopColor={palette[index]} />
            </RadialGradient>,
            <RadialGradient key={`halo${index}`} id={`${id}halo${index}`}>
              <Stop offset={0} stopColor={palette[index]} stopOpacity={0.9} />
              <Stop offset={0.4} stopColor={palette[index]} stopOpacity={0.3} />
              <Stop
                offset={0.7}
                stopColor={palette[index]}
                stopOpacity={0.08}
              />
              <Stop offset={1} stopColor={palette[index]} stopOpacity={0} />
            </RadialGradient>,
          ])}
        </Defs>
        {stars.map((star, index) => (
          <G
            key={index}
            transform={`translate(${star.x} ${star.y}) scale(${star.radius / PATH_RADIUS})`}
          >
            <Circle
              r={HALO_RADIUS}
              fill={`url(#${id}halo${getColorIndex(star)})`}
            />
            <Path
              d={STAR_PATH}
              fill={`url(#${id}rays${getColorIndex(star)})`}
            />
          </G>
        ))}
      </Svg>
    </Sprite>
  );
}
