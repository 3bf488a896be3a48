import {memo} from 'react';
import {Circle, Path} from 'react-native-svg';
import {createTickPath, listDialAngles} from '../../domain/math/dial';
import type {RotationReading} from '../../domain/motion/rotationMeter';
import {formatNumber} from '../../domain/text/formatNumber';
import {useSpringValue} from '../../hooks/useSpringValue';
import {useTheme} from '../../theme/ThemeContext';
import {DialCanvas} from '../tools/DialCanvas';
import {DialFrame} from '../tools/DialFrame';
import {AXES} from './axes';
import {AxisRing, RING_WIDTH} from './AxisRing';
import {DialReadout} from './DialReadout';

/** In the order of `AXES`. */
const RING_RADII = [53, 66.5, 80];
const FACE_RADIUS = 98;
const MINOR_TICK_PATH = createTickPath(listDialAngles(5), 90.5, 94);
const MAJOR_TICK_PATH = createTickPath(listDialAngles(45), 88, 94);

const RotationFace = memo(({size}: {size: number}) => {
  const {colors, accents} = useTheme();

  return (
    <DialCanvas size={size}>
      <Circle
        r={FACE_RADIUS}
        fill={colors.card}
        stroke={colors.outline}
        strokeWidth={0.7}
      />
      {AXES.map(({name, accentName}, index) => (
        <Circle
          key={name}
          r={RING_RADII[index]}
          fill="none"
          stroke={accents[accentName].tint}
          strokeWidth={RING_WIDTH}
        />
      ))}
      <Path d={MINOR_TICK_PATH} stroke={colors.caption} strokeWidth={0.5} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.primary} strokeWidth={1.2} />
    </DialCanvas>
  );
});

interface RotationDialProps {
  size: number;
  reading: RotationReading;
}

/**
 * An anticlockwise turn sweeps its ring clockwise, so the Z marker of a phone
 * lying flat keeps pointing in the direction in which it started.
 */
export function RotationDial({size, reading}: RotationDialProps) {
  const anglesDeg = [
    useSpringValue(reading.anglesDeg[0]),
    useSpringValue(reading.anglesDeg[1]),
    useSpringValue(reading.anglesDeg[2]),
  ];
  const value = formatNumber(reading.speedDegPerS, 1);

  return (
    <DialFrame
      size={size}
      accessible
      role="img"
      aria-label={`Rotation speed: ${value} °/s`}
    >
      <RotationFace size={size} />
      {AXES.map((axis, index) => (
        <AxisRing
          key={axis.name}
          size={size}
          radius={RING_RADII[index]}
          axis={axis}
          angleDeg={anglesDeg[index]}
        />
      ))}
      <DialReadout dialSize={size} value={value} unit="°/s" />
    </DialFrame>
  );
}
