import {colord} from 'colord';
import Svg, {Path} from 'react-native-svg';
import {computeDialPoint, listDialAngles} from '../../domain/math/dial';

const SECTOR_DEG = 15;
/** Hides the antialiased seams between sectors. */
const OVERLAP_DEG = 4;
const SECTOR_RADIUS = 20;

const SECTORS = listDialAngles(SECTOR_DEG).map(angleDeg => {
  const start = computeDialPoint(angleDeg, SECTOR_RADIUS);
  const end = computeDialPoint(
    angleDeg + SECTOR_DEG + OVERLAP_DEG,
    SECTOR_RADIUS,
  );
  return {
    path: `M0 0L${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}Z`,
    color: colord({h: angleDeg, s: 100, l: 56}).toHex(),
  };
});

/** A hue wheel that fills a swatch. */
export function RainbowDisc() {
  return (
    <Svg width="100%" height="100%" viewBox="-10 -10 20 20">
      {SECTORS.map(({path, color}) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
