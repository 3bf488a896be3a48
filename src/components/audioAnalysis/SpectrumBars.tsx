import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {SPECTRUM_BAND_COUNT} from '../../domain/audio/spectrumAnalyzer';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {getAudioColors} from '../../theme/audioColors';
import {useTheme} from '../../theme/ThemeContext';
import {radius} from '../../theme/tokens';

const MIN_SIZE = {width: 250, height: 96};
const MIN_BAR_HEIGHT = 4;
/** The distance from the top of a peak marker to the level that it marks. */
const PEAK_OFFSET = 6;

/** Slides a full-height view down, because only a transform is cheap to animate. */
function useHeightStyle(
  heights: SharedValue<number[]>,
  bandIndex: number,
  maxTranslation: number,
) {
  return useAnimatedStyle(() => ({
    transform: [{translateY: (1 - heights.get()[bandIndex]) * maxTranslation}],
  }));
}

interface SpectrumBarsProps {
  barHeights: SharedValue<number[]>;
  peakHeights: SharedValue<number[]>;
}

function SpectrumBar({
  barHeights,
  peakHeights,
  bandIndex,
  maxTranslation,
}: SpectrumBarsProps & {bandIndex: number; maxTranslation: number}) {
  const theme = useTheme();
  const barStyle = useHeightStyle(barHeights, bandIndex, maxTranslation);
  const peakStyle = useHeightStyle(peakHeights, bandIndex, maxTranslation);
  const color = interpolateColor(
    bandIndex / (SPECTRUM_BAND_COUNT - 1),
    [0, 0.5, 1],
    getAudioColors(theme).spectrum,
  );

  return (
    <View style={styles.column}>
      <Animated.View
        style={[
          styles.peak,
          {backgroundColor: theme.colors.caption},
          peakStyle,
        ]}
      />
      <Animated.View style={[styles.bar, {backgroundColor: color}, barStyle]} />
    </View>
  );
}

/** The bars move on the UI thread, so a new spectrum renders nothing. */
export const SpectrumBars = memo((props: SpectrumBarsProps) => {
  const [{height}, handleLayout] = useMeasuredSize(MIN_SIZE);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.bars}>
      {Array.from({length: SPECTRUM_BAND_COUNT}, (_, bandIndex) => (
        <SpectrumBar
          key={bandIndex}
          {...props}
          bandIndex={bandIndex}
          maxTranslation={height - PEAK_OFFSET - MIN_BAR_HEIGHT}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: {flexGrow: 1, minHeight: MIN_SIZE.height, flexDirection: 'row', gap: 3},
  column: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: MIN_BAR_HEIGHT / 2,
    borderBottomRightRadius: MIN_BAR_HEIGHT / 2,
  },
  peak: {height: 2, borderRadius: radius.pill},
  bar: {
    ...StyleSheet.absoluteFill,
    top: PEAK_OFFSET,
    borderRadius: radius.pill,
  },
});
