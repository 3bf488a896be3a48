import type {Point, Viewport} from '../viewport';

export interface EffectOptions {
  viewport: Viewport;
  /** The text's direction of travel. */
  direction: Point;
  intensity: number;
}

/** A star at a fixed offset from the centre of its sprite. */
export interface Star extends Point {
  radius: number;
  /** An index into the palette, modulo its length. */
  colorIndex: number;
}

/** The animated properties of a sprite. */
export interface SpriteFrame extends Point {
  scale: number;
  rotationDeg: number;
  opacity: number;
}

export const HIDDEN_FRAME: SpriteFrame = {
  x: 0,
  y: 0,
  scale: 1,
  rotationDeg: 0,
  opacity: 0,
};

/** Returns the centre and size of the rectangle that encloses `stars`. */
export function getStarBounds(stars: Star[]): Point & Viewport {
  const left = Math.min(...stars.map(({x, radius}) => x - radius));
  const right = Math.max(...stars.map(({x, radius}) => x + radius));
  const top = Math.min(...stars.map(({y, radius}) => y - radius));
  const bottom = Math.max(...stars.map(({y, radius}) => y + radius));
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: Math.ceil(right - left),
    height: Math.ceil(bottom - top),
  };
}

/** Returns the number of completed cycles, and the current one's progress (0–1). */
export function getCycle(timeMs: number, periodMs: number, phase: number) {
  'worklet';
  const position = timeMs / periodMs + phase;
  return {cycleIndex: Math.floor(position), progress: position % 1};
}
