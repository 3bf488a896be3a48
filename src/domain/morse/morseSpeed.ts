export const MIN_MORSE_WPM = 5;
export const MAX_MORSE_WPM = 20;

/** The fastest speed whose dots stay under 3 flashes a second (WCAG 2.3.1). */
export const MAX_SAFE_MORSE_WPM = 7;

const DOT_MS_AT_ONE_WPM = 1200;

export function computeDotMs(wpm: number): number {
  return DOT_MS_AT_ONE_WPM / wpm;
}
