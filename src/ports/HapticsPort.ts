export interface HapticsPort {
  /** Light feedback that follows the system's haptics setting. */
  playTick(): void;
  /** A strong vibration that also plays in silent mode. */
  playAlert(): void;
}
