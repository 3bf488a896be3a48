import {useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AxisTrace} from '../../domain/motion/axisHistory';
import {roundUpToScale} from '../../domain/plot/plotScale';
import {formatSignedNumber} from '../../domain/text/formatNumber';
import {useTheme} from '../../theme/ThemeContext';
import {sizes, spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {LinePlot} from '../tools/LinePlot';
import {AXES, type Axis} from './axes';
import {AXIS_BADGE_SIZE, AxisToggle} from './AxisToggle';
import {ScaleButton} from './ScaleButton';

const MIN_PLOT_HEIGHT = 64;
const GUIDE_FRACTIONS = [-1, -0.5, 0, 0.5, 1];

interface AxisPlotProps {
  /** Names the time span, such as "Last 5 seconds". */
  title: string;
  trace: AxisTrace;
  unit: string;
  fractionDigits: number;
  /** The scales that the user can select, ascending. */
  fixedScales: readonly number[];
  minAutomaticScale?: number;
  isPaused: boolean;
}

function toggleAxis(axes: readonly Axis[], axis: Axis): readonly Axis[] {
  return axes.includes(axis)
    ? axes.filter(other => other !== axis)
    : [...axes, axis];
}

/** The X/Y/Z plot of the motion tools. Its legend shows and hides each axis. */
export function AxisPlot({
  title,
  trace,
  unit,
  fractionDigits,
  fixedScales,
  minAutomaticScale = fixedScales[0],
  isPaused,
}: AxisPlotProps) {
  const {colors, accents} = useTheme();
  const [visibleAxes, handleToggle] = useReducer(toggleAxis, AXES);
  const [fixedScale, selectNextScale] = useReducer(
    (current: number | null) =>
      fixedScales.find(next => next > (current ?? 0)) ?? null,
    null,
  );
  const scale =
    fixedScale ?? roundUpToScale(Math.max(trace.amplitude, minAutomaticScale));
  const series = AXES.map((axis, index) => ({
    values: visibleAxes.includes(axis) ? trace.series[index] : [],
    color: accents[axis.accentName].foreground,
  }));
  const guides = GUIDE_FRACTIONS.map(fraction => ({
    value: fraction * scale,
    color: colors.outline,
    isDashed: !Number.isInteger(fraction),
  }));

  return (
    <Card hasRows style={styles.card}>
      <View style={styles.row}>
        <Text
          variant="label"
          tone={isPaused ? 'accent' : 'caption'}
          style={styles.title}
        >
          {isPaused ? 'Paused' : title}
        </Text>
        <ScaleButton
          range={`±${scale} ${unit}`}
          isAutomatic={fixedScale === null}
          onPress={selectNextScale}
        />
      </View>
      <LinePlot
        series={series}
        min={-scale}
        max={scale}
        guides={guides}
        height={MIN_PLOT_HEIGHT}
        style={styles.plot}
      />
      <View style={styles.row}>
        {AXES.map((axis, index) => {
          const value = formatSignedNumber(trace.latest[index], fractionDigits);
          return (
            <View key={axis.name} style={styles.legendItem}>
              <Text
                variant="bodyStrong"
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                aria-label={`${axis.name}: ${value} ${unit}`}
                style={styles.legendValue}
              >
                {value}
              </Text>
              <AxisToggle
                axis={axis}
                isVisible={visibleAxes.includes(axis)}
                onToggle={handleToggle}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 0.5, maxHeight: 360},
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  plot: {flexGrow: 1},
  legendItem: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  legendValue: {marginLeft: AXIS_BADGE_SIZE + spacing.xs},
});
