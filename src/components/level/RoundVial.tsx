import {memo} from 'react';
import {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';
import {computeBubblePosition} from '../../domain/level/bubble';
import {createTickPath, listDialAngles} from '../../domain/math/dial';
import type {Tilt} from '../../domain/sensors/orientation';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {convertDialUnitsToPoints, DialCanvas} from '../tools/DialCanvas';
import {DialFrame} from '../tools/DialFrame';
import {Bubble} from './Bubble';

const VIAL_RADIUS = 99;
const BUBBLE_RADIUS = 20;
const TARGET_RADIUS = 26;
const TICK_PATH = createTickPath(listDialAngles(6), 95, VIAL_RADIUS);
const CROSSHAIR_PATH = createTickPath(
  listDialAngles(90),
  TARGET_RADIUS,
  VIAL_RADIUS,
);

const VialFace = memo(({size}: {size: number}) => {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <DialCanvas size={size}>
      <Defs>
        <RadialGradient id="roundVialLiquid">
          <Stop offset={0} stopColor={accent.fill} stopOpacity={0.26} />
          <Stop offset={1} stopColor={accent.fill} stopOpacity={0.03} />
        </RadialGradient>
      </Defs>
      <Circle r={VIAL_RADIUS} fill={colors.card} />
      <Circle
        r={VIAL_RADIUS}
        fill="url(#roundVialLiquid)"
        stroke={colors.outline}
        strokeWidth={0.7}
      />
      <Path
        d={TICK_PATH}
        stroke={colors.caption}
        strokeOpacity={0.6}
        strokeWidth={0.6}
      />
      <G fill="none" stroke={accent.foreground} strokeWidth={0.6}>
        <Circle r={50} strokeOpacity={0.22} />
        <Circle r={75} strokeOpacity={0.22} />
        <Path d={CROSSHAIR_PATH} strokeOpacity={0.45} />
        <Circle r={TARGET_RADIUS} strokeWidth={1.6} />
      </G>
    </DialCanvas>
  );
});

/** The bull's-eye level, for a phone that lies flat. */
export function RoundVial({size, tilt}: {size: number; tilt: Tilt}) {
  const {x, y} = computeBubblePosition(tilt);
  const maxOffset = convertDialUnitsToPoints(VIAL_RADIUS - BUBBLE_RADIUS, size);
  const diameter = convertDialUnitsToPoints(2 * BUBBLE_RADIUS, size);

  return (
    <DialFrame size={size}>
      <VialFace size={size} />
      <Bubble
        width={diameter}
        height={diameter}
        offsetX={x * maxOffset}
        offsetY={y * maxOffset}
      />
    </DialFrame>
  );
}
