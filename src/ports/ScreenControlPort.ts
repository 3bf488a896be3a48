export interface ScreenControlPort {
  setKeepAwake(isKeptAwake: boolean): void;
  /** Overrides brightness from 0 to 1; null restores the system's value. */
  setBrightness(brightness: number | null): void;
}
