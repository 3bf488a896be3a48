import {getViewportScale, type Viewport} from '../viewport';
import type {Beats} from './beats';
import {easeInOut, easeOut, interpolateRange, type Range} from './easing';
import {CHANNELS, hashToFraction} from './random';
import {
  HIDDEN_FRAME,
  type EffectOptions,
  type SpriteFrame,
  type Star,
} from './sprites';

/** A beat fires one burst on each side. Two pairs alternate, so bursts can overlap. */
export const BURST_COUNT = 4;

export type BurstPart = 'flash' | 'disc';

const FIRST_SEED = 400;
const DURATION_MS = 660;
const STAR_COUNT = 18;
const ORBIT_RANGE: Range = [45, 125];
const STAR_RADIUS_RANGE: Range = [11, 30];
const GOLDEN_ANGLE_RAD = 2.39996;
const START_SCALE = 0.15;
const END_SCALE_RANGE: Range = [0.8, 1.6];
const FADE_START_PROGRESS = 0.35;
const SPIN_DEG = 24;
/** Distances from the viewport's centre, as fractions of its size. */
const OFFSET_X_RANGE: Range = [0.1, 0.4];
const OFFSET_Y_RANGE: Range = [0.22, 0.32];
const FLASH_DURATION_PROGRESS = 0.5;
const FLASH_RADIUS = 130;
const FALL_VIEWPORTS = 0.06;

/** Returns a disc of stars. Scaling the disc sends them outwards. */
export function createBurstStars(
  burstIndex: number,
  viewport: Viewport,
): Star[] {
  const scale = getViewportScale(viewport);
  return Array.from({length: STAR_COUNT}, (_, index) => {
    const angleRad = index * GOLDEN_ANGLE_RAD + burstIndex;
    const orbit =
      interpolateRange(ORBIT_RANGE, Math.sqrt(index / STAR_COUNT)) * scale;
    const size = hashToFraction(FIRST_SEED + burstIndex, index, CHANNELS.size);
    return {
      x: Math.cos(angleRad) * orbit,
      y: Math.sin(angleRad) * orbit,
      radius: interpolateRange(STAR_RADIUS_RANGE, size) * scale,
      colorIndex: index,
    };
  });
}

export function createFlashStar(burstIndex: number, viewport: Viewport): Star {
  const radius = FLASH_RADIUS * getViewportScale(viewport);
  return {x: 0, y: 0, radius, colorIndex: burstIndex * 2};
}

/** A burst is a large star that flashes and collapses, and the disc that it emits. */
export function getBurstFrame(
  burstIndex: number,
  part: BurstPart,
  {viewport, intensity}: EffectOptions,
  timeMs: number,
  beats: Beats,
): SpriteFrame {
  'worklet';
  const isLatest = Math.floor(burstIndex / 2) === beats.count % 2;
  const beatIndex = isLatest ? beats.count : beats.count - 1;
  const startMs = isLatest ? beats.latestMs : beats.previousMs;
  const progress = (timeMs - startMs) / DURATION_MS;
  if (progress < 0 || progress >= 1) {
    return HIDDEN_FRAME;
  }

  const seed = FIRST_SEED + burstIndex;
  const signX = burstIndex % 2 === 0 ? -1 : 1;
  const signY = beatIndex % 2 === 0 ? signX : -signX;
  const offsetX = interpolateRange(
    OFFSET_X_RANGE,
    hashToFraction(seed, beatIndex, CHANNELS.x),
  );
  const offsetY = interpolateRange(
    OFFSET_Y_RANGE,
    hashToFraction(seed, beatIndex, CHANNELS.y),
  );
  const endScale = interpolateRange(END_SCALE_RANGE, intensity);
  const frame = {
    x: signX * offsetX * viewport.width,
    y: (signY * offsetY + FALL_VIEWPORTS * progress ** 2) * viewport.height,
    scale: interpolateRange([START_SCALE, endScale], easeOut(progress)),
    rotationDeg: signX * SPIN_DEG * (progress - FADE_START_PROGRESS),
    opacity: easeInOut((1 - progress) / (1 - FADE_START_PROGRESS)),
  };
  if (part === 'disc') {
    return frame;
  }
  const flashLevel = 1 - easeInOut(progress / FLASH_DURATION_PROGRESS);
  const flashScale = endScale / END_SCALE_RANGE[1];
  return {
    ...frame,
    scale: interpolateRange([START_SCALE, flashScale], flashLevel),
    opacity: easeOut(flashLevel),
  };
}
