const HYSTERESIS_BPM = 1;

/** Rounds `measuredBpm` for display, keeping `displayedBpm` through its jitter. */
export function stabilizeTempoBpm(
  displayedBpm: number | null,
  measuredBpm: number | null,
): number | null {
  if (measuredBpm === null) {
    return null;
  }
  const isUnchanged =
    displayedBpm !== null &&
    Math.abs(measuredBpm - displayedBpm) < HYSTERESIS_BPM;
  return isUnchanged ? displayedBpm : Math.round(measuredBpm);
}
