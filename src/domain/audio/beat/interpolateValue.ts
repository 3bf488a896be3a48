/** Evaluates the parabola through the three values nearest to `position`. */
export function interpolateValue(
  values: Float64Array,
  position: number,
): number {
  const index = Math.max(1, Math.round(position));
  const offset = position - index;
  const previous = values[index - 1];
  const center = values[index];
  const next = values[index + 1];
  const curvature = previous - 2 * center + next;
  return center + (offset * (next - previous + offset * curvature)) / 2;
}
