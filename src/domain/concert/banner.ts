export const COLOR_MODES = ['solid', 'gradient', 'rainbow'] as const;
export const EFFECTS = ['none', 'pulse', 'sparkle', 'wave'] as const;
export const DIRECTIONS = ['left', 'right', 'up', 'down'] as const;

export const MAX_TEXT_GRAPHEMES = 120;
export const MAX_COLOR_COUNT = 3;
export const MIN_SPEED = 1;
export const MAX_SPEED = 10;
export const MIN_FONT_SIZE = 48;
export const MAX_FONT_SIZE = 300;

/** Everything that the editor sets. */
export interface Banner {
  text: string;
  colorMode: (typeof COLOR_MODES)[number];
  /** One to three `#rrggbb` colours. Solid mode uses the first. */
  colors: string[];
  effect: (typeof EFFECTS)[number];
  /** From 0 to 1. */
  effectIntensity: number;
  speed: number;
  direction: (typeof DIRECTIONS)[number];
  /** In points on `REFERENCE_VIEWPORT`. */
  fontSize: number;
  /** Fits the text to the screen, ignoring `speed`, `direction` and `fontSize`. */
  isStatic: boolean;
  isMirrored: boolean;
  beatSync: boolean;
  /** From 0 to 1. */
  sensitivity: number;
}

export const DEFAULT_BANNER: Banner = {
  text: 'ENCORE 🎤',
  colorMode: 'gradient',
  colors: ['#ff4fce', '#5fd0ff'],
  effect: 'sparkle',
  effectIntensity: 0.7,
  speed: 4,
  direction: 'left',
  fontSize: 180,
  isStatic: false,
  isMirrored: false,
  beatSync: false,
  sensitivity: 0.5,
};

// Object.keys returns string[]; the keys of DEFAULT_BANNER are exactly Banner's.
const BANNER_FIELDS = Object.keys(DEFAULT_BANNER) as (keyof Banner)[];

/** U+2800 is the blank Braille pattern. */
const BLANK_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** True if `text` would draw nothing. */
export function isBlankText(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** Compares the fields of `Banner`, and ignores a preset's id, name and dates. */
export function isSameBanner(first: Banner, second: Banner): boolean {
  return BANNER_FIELDS.every(
    field => String(first[field]) === String(second[field]),
  );
}
