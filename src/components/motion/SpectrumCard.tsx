import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VibrationSpectrum} from '../../domain/motion/vibrationSpectrum';
import {findAmplitude} from '../../domain/plot/plotScale';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {Text} from '../common/Text';
import {LinePlot} from '../tools/LinePlot';

const MIN_PLOT_HEIGHT = 56;
/** Keeps the noise of a phone at rest near the bottom of the plot. */
const MIN_FULL_SCALE_MPS2 = 0.03;
const TICK_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const TICK_LABEL_WIDTH = 32;

function describeRange({maxFrequencyHz, sampleRateHz}: VibrationSpectrum) {
  return `0–${formatNumber(maxFrequencyHz)} Hz · ${formatNumber(sampleRateHz)} samples/s`;
}

export const SpectrumCard = memo(
  ({spectrum}: {spectrum: VibrationSpectrum | undefined}) => {
    const {colors} = useTheme();
    const accent = useAccent();
    const levels = spectrum?.levelsMps2 ?? [];
    const range = spectrum ? describeRange(spectrum) : 'No data yet';

    return (
      <Card accessible aria-label={`Spectrum: ${range}`} style={styles.card}>
        <CardHeader label="Spectrum" detail={range} />
        <LinePlot
          series={[{values: levels, color: accent.foreground, isFilled: true}]}
          min={0}
          max={Math.max(MIN_FULL_SCALE_MPS2, findAmplitude([levels]))}
          guides={[{value: 0, color: colors.outline}]}
          height={MIN_PLOT_HEIGHT}
          style={styles.plot}
        />
        <View style={styles.ticks}>
          {TICK_FRACTIONS.map(fraction => (
            <Text
              key={fraction}
              variant="caption"
              tone="caption"
              isCentered
              style={styles.tickLabel}
            >
              {formatNumber(
                spectrum ? fraction * spectrum.maxFrequencyHz : null,
              )}
            </Text>
          ))}
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {flexGrow: 0.2, maxHeight: 260, paddingBottom: spacing.sm},
  plot: {flexGrow: 1, marginHorizontal: spacing.xs},
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    // Centres the outer labels on the ends of the plot.
    marginHorizontal: spacing.xs - TICK_LABEL_WIDTH / 2,
  },
  tickLabel: {width: TICK_LABEL_WIDTH},
});
