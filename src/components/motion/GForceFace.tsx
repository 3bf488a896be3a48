import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {computeDialPoint, createTickPath} from '../../domain/math/dial';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {Text} from '../common/Text';
import {convertDialUnitsToPoints, DialCanvas} from '../tools/DialCanvas';
import {ARC_RADIUS, ARC_WIDTH, RANGE_DEG, START_DEG} from './gForceGeometry';

const FACE_RADIUS = 93;
const LABEL_RADIUS = 57;
const DIVISION_COUNT = 4;
/** Smaller dials use the next smaller type. */
const MIN_REGULAR_SIZE = 260;

function listScaleAngles(stepCount: number): number[] {
  return Array.from(
    {length: stepCount + 1},
    (_, index) => START_DEG + (RANGE_DEG * index) / stepCount,
  );
}

const LABEL_ANGLES_DEG = listScaleAngles(DIVISION_COUNT);
const MINOR_TICK_PATH = createTickPath(listScaleAngles(40), 72, 76);
const MAJOR_TICK_PATH = createTickPath(LABEL_ANGLES_DEG, 68, 76);
const START = computeDialPoint(START_DEG, ARC_RADIUS);
const TRACK_PATH = `M${START.x} ${START.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${-START.x} ${START.y}`;

interface GForceFaceProps {
  size: number;
  fullScaleG: number;
}

/** The static part of the G-Force dial. */
export const GForceFace = memo(({size, fullScaleG}: GForceFaceProps) => {
  const {colors} = useTheme();
  const accent = useAccent();
  const labelRadius = convertDialUnitsToPoints(LABEL_RADIUS, size);

  return (
    <>
      <DialCanvas size={size}>
        <Defs>
          <RadialGradient id="gForceGlow">
            <Stop offset={0} stopColor={accent.fill} stopOpacity={0.16} />
            <Stop offset={0.8} stopColor={accent.fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          r={FACE_RADIUS}
          fill={colors.card}
          stroke={colors.outline}
          strokeWidth={0.7}
        />
        <Circle r={FACE_RADIUS} fill="url(#gForceGlow)" />
        <Path
          d={TRACK_PATH}
          fill="none"
          stroke={accent.tint}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
        />
        <Circle
          cx={START.x}
          cy={START.y}
          r={ARC_WIDTH / 2}
          fill={accent.fill}
        />
        <Path d={MINOR_TICK_PATH} stroke={colors.caption} strokeWidth={0.6} />
        <Path
          d={MAJOR_TICK_PATH}
          stroke={colors.primary}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </DialCanvas>
      {LABEL_ANGLES_DEG.map((angleDeg, index) => {
        const {x, y} = computeDialPoint(angleDeg, labelRadius);
        return (
          <Text
            key={angleDeg}
            variant={size < MIN_REGULAR_SIZE ? 'caption' : 'supporting'}
            tone="supporting"
            maxFontSizeMultiplier={1}
            style={[
              styles.label,
              {transform: [{translateX: x}, {translateY: y}]},
            ]}
          >
            {(fullScaleG * index) / DIVISION_COUNT}
          </Text>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  label: {position: 'absolute'},
});
