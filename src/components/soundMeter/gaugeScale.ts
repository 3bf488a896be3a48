export const MIN_GAUGE_DB = 30;
export const MAX_GAUGE_DB = 120;

const SWEEP_DEG = 244;

/** Returns the angle clockwise from the top of the gauge. */
export function computeGaugeAngleDeg(levelDb: number): number {
  const fraction = (levelDb - MIN_GAUGE_DB) / (MAX_GAUGE_DB - MIN_GAUGE_DB);
  return (fraction - 0.5) * SWEEP_DEG;
}
