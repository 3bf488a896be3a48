import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import type {AnalysisReading} from '../../domain/audio/audioAnalysis';
import {computeAxisPosition} from '../../domain/audio/spectrumAnalyzer';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAccessibility} from '../../hooks/useAccessibility';
import {spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {Text} from '../common/Text';
import {SpectrumBars} from './SpectrumBars';

/** Slightly longer than the interval between readings, so the bars never stop. */
const TIMING_CONFIG = {duration: 80, easing: Easing.linear};
const AXIS_LABELS = [
  {frequencyHz: 50, text: '50'},
  {frequencyHz: 200, text: '200'},
  {frequencyHz: 1000, text: '1k'},
  {frequencyHz: 5000, text: '5k'},
  {frequencyHz: 15_000, text: '15k'},
];
const AXIS_LABEL_WIDTH = 40;

function useAnimatedHeights(heights: number[], isInterpolated: boolean) {
  const animatedHeights = useSharedValue(heights);

  useEffect(() => {
    animatedHeights.set(
      isInterpolated ? withTiming(heights, TIMING_CONFIG) : heights,
    );
  }, [animatedHeights, heights, isInterpolated]);

  return animatedHeights;
}

const FrequencyAxis = memo(() => (
  <View aria-hidden style={styles.axis}>
    {AXIS_LABELS.map(({frequencyHz, text}) => (
      <Text
        key={text}
        variant="caption"
        tone="caption"
        isCentered
        style={[
          styles.axisLabel,
          {left: `${100 * computeAxisPosition(frequencyHz)}%`},
        ]}
      >
        {text}
      </Text>
    ))}
  </View>
));

interface SpectrumCardProps {
  reading: AnalysisReading;
  isPaused: boolean;
}

export function SpectrumCard({reading, isPaused}: SpectrumCardProps) {
  const {isMotionReduced} = useAccessibility();
  const barHeights = useAnimatedHeights(reading.barHeights, !isMotionReduced);
  // Peaks move slowly, so they update per reading and not per frame.
  const peakHeights = useAnimatedHeights(reading.peakHeights, false);

  return (
    <Card style={styles.card}>
      <CardHeader
        label={isPaused ? 'Paused' : 'Spectrum'}
        detail={
          reading.dominantHz === null
            ? 'Too quiet'
            : `Strongest at ${formatNumber(reading.dominantHz)} Hz`
        }
      />
      <SpectrumBars barHeights={barHeights} peakHeights={peakHeights} />
      <FrequencyAxis />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  axis: {height: spacing.lg, marginTop: spacing.sm},
  axisLabel: {
    position: 'absolute',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
  },
});
