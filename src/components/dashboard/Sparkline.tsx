import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {computePlotRange, findAmplitude} from '../../domain/plot/plotScale';
import {useValueHistory} from '../../hooks/useValueHistory';
import {useAccent} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {LinePlot, type PlotSeries} from '../tools/LinePlot';

const MIN_HEIGHT = 20;

interface RangeOptions {
  /** The smallest range of values that fills the height. */
  minSpan: number;
  /** Fixes the bottom edge at 0. */
  isZeroBased?: boolean;
}

export function Sparkline({
  series,
  minSpan,
  isZeroBased,
}: RangeOptions & {series: readonly PlotSeries[]}) {
  const allValues = series.map(({values}) => values);
  const range = isZeroBased
    ? {min: 0, max: Math.max(minSpan, findAmplitude(allValues))}
    : computePlotRange(allValues, minSpan);

  return (
    <LinePlot
      series={series}
      {...range}
      height={MIN_HEIGHT}
      style={styles.plot}
    />
  );
}

/** Records and draws the recent history of `value`. */
export const ValueSparkline = memo(
  ({value, ...rangeOptions}: RangeOptions & {value: number | null}) => {
    const values = useValueHistory(value);
    const color = useAccent().foreground;
    return (
      <Sparkline series={[{values, color, isFilled: true}]} {...rangeOptions} />
    );
  },
);

const styles = StyleSheet.create({
  plot: {flexGrow: 1, marginTop: spacing.xs},
});
