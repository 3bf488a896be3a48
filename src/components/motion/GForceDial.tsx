import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Circle, Path} from 'react-native-svg';
import type {GForceReading} from '../../domain/motion/gForceMeter';
import {formatNumber} from '../../domain/text/formatNumber';
import {useSpringValue} from '../../hooks/useSpringValue';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {Text} from '../common/Text';
import {DialFrame} from '../tools/DialFrame';
import {SweepArc} from '../tools/SweepArc';
import {DialReadout} from './DialReadout';
import {GForceFace} from './GForceFace';
import {ARC_RADIUS, ARC_WIDTH, RANGE_DEG, START_DEG} from './gForceGeometry';
import {RotatingLayer} from './RotatingLayer';

const PEAK_MARKER_PATH = 'M-5 -99.5H5L0 -88Z';

interface IndicatorsProps {
  size: number;
  currentDeg: SharedValue<number>;
  peakDeg: SharedValue<number>;
}

const Indicators = memo(({size, currentDeg, peakDeg}: IndicatorsProps) => {
  const {colors, accents} = useTheme();
  const accent = useAccent();

  return (
    <>
      <SweepArc
        size={size}
        radius={ARC_RADIUS}
        strokeWidth={ARC_WIDTH}
        color={accent.fill}
        startDeg={START_DEG}
        sweepDeg={currentDeg}
      />
      <RotatingLayer size={size} startDeg={START_DEG} angleDeg={peakDeg}>
        <Path d={PEAK_MARKER_PATH} fill={accents.red.foreground} />
      </RotatingLayer>
      <RotatingLayer size={size} startDeg={START_DEG} angleDeg={currentDeg}>
        <Circle
          cy={-ARC_RADIUS}
          r={4.6}
          fill={colors.thumb}
          stroke={accent.fill}
          strokeWidth={2.4}
        />
      </RotatingLayer>
    </>
  );
});

interface GForceDialProps {
  size: number;
  reading: GForceReading;
}

/** The arc follows the current force, and a marker stays at the peak. */
export function GForceDial({size, reading}: GForceDialProps) {
  const {currentG, currentMps2, peakG, fullScaleG} = reading;
  const currentDeg = useSpringValue((RANGE_DEG * currentG) / fullScaleG);
  const peakDeg = useSpringValue((RANGE_DEG * peakG) / fullScaleG);
  const value = formatNumber(currentG, 2);

  return (
    <DialFrame
      size={size}
      accessible
      role="img"
      aria-label={`G-force: ${value} g`}
    >
      <GForceFace size={size} fullScaleG={fullScaleG} />
      <Indicators size={size} currentDeg={currentDeg} peakDeg={peakDeg} />
      <DialReadout dialSize={size} value={value} unit="g" />
      <Text
        variant="supporting"
        tone="supporting"
        isTabular
        maxFontSizeMultiplier={1}
        style={styles.acceleration}
      >
        {formatNumber(currentMps2, 1)} m/s²
      </Text>
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  acceleration: {position: 'absolute', bottom: '11%'},
});
