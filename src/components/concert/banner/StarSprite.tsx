import {useId} from 'react';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {
  getStarBounds,
  type Star,
} from '../../../domain/concert/effects/sprites';
import {fixedColors} from '../../../theme/tokens';
import {Sprite} from './Sprite';

const PATH_RADIUS = 100;
const STAR_PATH =
  'M0-100Q3-19 11-11T100 0Q19 3 11 11T0 100Q-3 19-11 11T-100 0Q-19-3-11-11T0-100Z';
const HALO_RADIUS_RATIO = 0.85;

function StarShape({star: {x, y, radius}, color}: {star: Star; color: string}) {
  const id = useId();
  const {white} = fixedColors;

  return (
    <>
      <Defs>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0.06} stopColor={white} />
          <Stop offset={0.24} stopColor={color} stopOpacity={0.6} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.24} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.07} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}rays`}>
          <Stop offset={0.16} stopColor={white} />
          <Stop offset={0.55} stopColor={color} />
          <Stop offset={1} stopColor={color} stopOpacity={0.4} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={x}
        cy={y}
        r={radius * HALO_RADIUS_RATIO}
        fill={`url(#${id}halo)`}
      />
      <Path
        d={STAR_PATH}
        transform={`translate(${x} ${y}) scale(${radius / PATH_RADIUS})`}
        fill={`url(#${id}rays)`}
      />
    </>
  );
}

/** Four-point stars with white cores, tinted rays and halos, in one bitmap. */
export function StarSprite({
  stars,
  palette,
}: {
  stars: Star[];
  palette: string[];
}) {
  const {x, y, width, height} = getStarBounds(stars);

  return (
    <Sprite testID="banner-stars" x={x} y={y} width={width} height={height}>
      <Svg
        width={width}
        height={height}
        viewBox={`${x - width / 2} ${y - height / 2} ${width} ${height}`}
      >
        {stars.map((star, index) => (
          <StarShape
            key={index}
            star={star}
            color={palette[star.colorIndex % palette.length]}
          />
        ))}
      </Svg>
    </Sprite>
  );
}
