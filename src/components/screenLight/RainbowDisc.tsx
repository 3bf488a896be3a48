import {colord} from 'colord';
import Svg, {Path} from 'react-native-svg';

const SECTOR_COUNT = 24;

const SECTORS = Array.from({length: SECTOR_COUNT}, (_, index) => {
  const formatPoint = (sectorIndex: number) => {
    const angleRad = (sectorIndex / SECTOR_COUNT) * 2 * Math.PI;
    return `${(20 * Math.sin(angleRad)).toFixed(2)} ${(-20 * Math.cos(angleRad)).toFixed(2)}`;
  };
  return {
    // Sectors overlap slightly, which hides the antialiased seams.
    path: `M0 0L${formatPoint(index)}L${formatPoint(index + 1.3)}Z`,
    color: colord({h: (index / SECTOR_COUNT) * 360, s: 100, l: 56}).toHex(),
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
