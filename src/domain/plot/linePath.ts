interface PlotFrame {
  width: number;
  height: number;
  /** The values at the bottom and top edges; `min` is less than `max`. */
  min: number;
  max: number;
}

/** Returns the y coordinate of `value`, limited to the frame. */
export function projectValue(value: number, frame: PlotFrame): number {
  const y = ((frame.max - value) / (frame.max - frame.min)) * frame.height;
  return y > 0 ? Math.round(y < frame.height ? y : frame.height) : 0;
}

/**
 * Returns SVG path data for `values`, where `pointCount` points span the frame
 * and the last value lies on its right edge. NaN leaves a gap. Coordinates are
 * integers, which convert to text faster than fractions.
 */
export function createLinePath(
  values: ArrayLike<number>,
  pointCount: number,
  frame: PlotFrame,
): string {
  const stepWidth = frame.width / Math.max(1, pointCount - 1);
  const lastIndex = values.length - 1;
  const firstIndex = Math.max(0, values.length - pointCount);
  let path = '';
  let command = 'M';
  for (let index = firstIndex; index <= lastIndex; index++) {
    const value = values[index];
    if (Number.isNaN(value)) {
      command = 'M';
    } else {
      const x = Math.round(frame.width - (lastIndex - index) * stepWidth);
      path += command + x + ' ' + projectValue(value, frame);
      command = 'L';
    }
  }
  return path;
}

/** Closes each segment of `linePath` along the bottom edge of the frame. */
export function createAreaPath(linePath: string, frame: PlotFrame): string {
  return linePath.replace(/M(\d+)[^M]*/g, `$&V${frame.height}H$1Z`);
}
