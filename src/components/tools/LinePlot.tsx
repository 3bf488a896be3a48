import {Fragment} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  createAreaPath,
  createLinePath,
  projectValue,
} from '../../domain/plot/linePath';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';

/** Paths have integer coordinates, so a point is divided into smaller units. */
const UNITS_PER_POINT = 8;
const LINE_WIDTH = 1.6 * UNITS_PER_POINT;
const DASH_PATTERN = [3 * UNITS_PER_POINT, 4 * UNITS_PER_POINT];
const AREA_OPACITY = 0.14;
const ESTIMATED_WIDTH = 120;

export interface PlotSeries {
  /** Oldest first. NaN leaves a gap; a value outside the range is clipped. */
  values: ArrayLike<number>;
  color: string;
  /** Tints the area under the line. */
  isFilled?: boolean;
}

interface LinePlotProps {
  series: readonly PlotSeries[];
  /** The values at the bottom and top edges; `min` is less than `max`. */
  min: number;
  max: number;
  /** The minimum height; `flexGrow` in `style` lets the plot take more. */
  height: number;
  /**
   * The number of points across the plot, for a history that is still filling
   * from the right. By default each series spans the plot.
   */
  pointCount?: number;
  /** Horizontal lines behind the series. */
  guides?: readonly {value: number; color: string; isDashed?: boolean}[];
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the caller gives the reading as text. */
export function LinePlot({
  series,
  min,
  max,
  height,
  pointCount,
  guides,
  style,
}: LinePlotProps) {
  const [size, handleLayout] = useMeasuredSize({
    width: ESTIMATED_WIDTH,
    height,
  });
  const viewWidth = Math.round(size.width * UNITS_PER_POINT);
  const viewHeight = Math.round(size.height * UNITS_PER_POINT);
  // A margin of one point keeps a line on the edge of the frame unclipped.
  const margin = UNITS_PER_POINT;
  const frame = {
    width: viewWidth - 2 * margin,
    height: viewHeight - 2 * margin,
    min,
    max,
  };

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[{minHeight: height}, style]}
    >
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`${-margin} ${-margin} ${viewWidth} ${viewHeight}`}
        style={styles.svg}
      >
        {guides?.map(({value, color, isDashed}, index) => (
          <Path
            key={index}
            d={`M0 ${projectValue(value, frame)}H${frame.width}`}
            stroke={color}
            strokeWidth={UNITS_PER_POINT}
            strokeDasharray={isDashed ? DASH_PATTERN : undefined}
          />
        ))}
        {series.map(({values, color, isFilled}, index) => {
          const path = createLinePath(
            values,
            pointCount ?? values.length,
            frame,
          );
          return (
            <Fragment key={index}>
              {isFilled && (
                <Path
                  d={createAreaPath(path, frame)}
                  fill={color}
                  fillOpacity={AREA_OPACITY}
                />
              )}
              <Path
                d={path}
                fill="none"
                stroke={color}
                strokeWidth={LINE_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  svg: {position: 'absolute'},
});
