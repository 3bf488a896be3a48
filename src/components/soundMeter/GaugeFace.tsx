import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  BAND_THRESHOLDS_DB,
  classifyLevel,
} from '../../domain/audio/noiseExposure';
import {clamp} from '../../domain/math/clamp';
import {computeDialPoint} from '../../domain/math/dial';
import {getAudioColors} from '../../theme/audioColors';
import {useTheme} from '../../theme/ThemeContext';
import {Text} from '../common/Text';
import {convertDialUnitsToPoints} from '../tools/DialCanvas';
import {DialFrame} from '../tools/DialFrame';
import {computeGaugeAngleDeg, MAX_GAUGE_DB, MIN_GAUGE_DB} from './gaugeScale';

/** Three segments to 5 dB, so every band starts with a new segment. */
const SEGMENT_DB = 5 / 3;
const SEGMENT_STARTS_DB = Array.from(
  {length: Math.round((MAX_GAUGE_DB - MIN_GAUGE_DB) / SEGMENT_DB)},
  (_, index) => MIN_GAUGE_DB + index * SEGMENT_DB,
);
const LABELS_DB = [
  MIN_GAUGE_DB,
  ...Object.values(BAND_THRESHOLDS_DB),
  MAX_GAUGE_DB,
];
const UNLIT_OPACITY = 0.17;

/** In the coordinates of a dial of radius 100. */
const SEGMENT_RADIUS = 90;
const SEGMENT_LENGTH = 19;
const SEGMENT_WIDTH = 3.4;
const LABEL_RADIUS = 68;

interface GaugeFaceProps {
  size: number;
  levelDb: SharedValue<number>;
}

function GaugeSegment({
  size,
  levelDb,
  startDb,
}: GaugeFaceProps & {startDb: number}) {
  const {bands} = getAudioColors(useTheme());
  const centerDb = startDb + SEGMENT_DB / 2;
  const width = convertDialUnitsToPoints(SEGMENT_WIDTH, size);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp((levelDb.get() - startDb) / SEGMENT_DB, UNLIT_OPACITY, 1),
  }));

  return (
    <Animated.View
      style={[
        styles.layer,
        {
          width,
          height: convertDialUnitsToPoints(SEGMENT_LENGTH, size),
          borderRadius: width / 2,
          backgroundColor: bands[classifyLevel(centerDb)],
          transform: [
            {rotate: `${computeGaugeAngleDeg(centerDb)}deg`},
            {translateY: -convertDialUnitsToPoints(SEGMENT_RADIUS, size)},
          ],
        },
        animatedStyle,
      ]}
    />
  );
}

/** The segments light up on the UI thread, so a new level renders nothing. */
export const GaugeFace = memo(({size, levelDb}: GaugeFaceProps) => (
  <DialFrame aria-hidden size={size} style={styles.layer}>
    {SEGMENT_STARTS_DB.map(startDb => (
      <GaugeSegment
        key={startDb}
        size={size}
        levelDb={levelDb}
        startDb={startDb}
      />
    ))}
    {LABELS_DB.map(labelDb => {
      const {x, y} = computeDialPoint(
        computeGaugeAngleDeg(labelDb),
        convertDialUnitsToPoints(LABEL_RADIUS, size),
      );
      return (
        <Text
          key={labelDb}
          variant="caption"
          tone="caption"
          maxFontSizeMultiplier={1}
          style={[
            styles.layer,
            {transform: [{translateX: x}, {translateY: y}]},
          ]}
        >
          {labelDb}
        </Text>
      );
    })}
  </DialFrame>
));

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
});
