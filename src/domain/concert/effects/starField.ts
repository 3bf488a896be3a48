import {SECOND_MS} from '../../time';
import {getViewportScale, type Viewport} from '../viewport';
import {getBeatLevel, type Beats} from './beats';
import {interpolateRange, type Range} from './easing';
import {CHANNELS, hashToFraction} from './random';
import {
  getCycle,
  type EffectOptions,
  type SpriteFrame,
  type Star,
} from './sprites';

/** Stars that share an animated view. They fade in, drift, fade out and relocate. */
export interface StarGroup {
  seed: number;
  stars: Star[];
  lifetimeMs: number;
  /** The distance covered in one lifetime. */
  driftLength: number;
}

/** 100 stars in 58 groups. Nearer layers are larger and drift faster. */
const STAR_LAYERS = {
  far: {
    firstSeed: 0,
    groupCount: 14,
    groupSize: 4,
    radii: [7, 13],
    driftPerSecond: 9,
  },
  middle: {
    firstSeed: 100,
    groupCount: 32,
    groupSize: 1,
    radii: [18, 32],
    driftPerSecond: 24,
  },
  near: {
    firstSeed: 200,
    groupCount: 12,
    groupSize: 1,
    radii: [40, 64],
    driftPerSecond: 52,
  },
} as const;

export type StarDepth = keyof typeof STAR_LAYERS;

const LIFETIME_RANGE_MS: Range = [1500, 3400];
const SHIMMER_PERIOD_RANGE_MS: Range = [420, 760];
const SHIMMER_DEPTH = 0.12;
const SCALE_RANGE: Range = [0.55, 1.15];
const OPACITY_RANGE: Range = [0.9, 2.2];
const MIN_TWINKLE_SCALE = 0.15;
const BEAT_GAIN = 0.6;
const MAX_SPIN_DEG = 70;
/** The largest distance from the centre at which one appears. */
const STAR_EXTENT_VIEWPORTS = 0.48;
const GROUP_EXTENT_VIEWPORTS = 0.28;
/** The upward drift, relative to the drift in the text's direction. */
const RISE_RATIO = 0.35;
/** Below 1, it moves stars away from the middle, where the text covers them. */
const VERTICAL_SPREAD_EXPONENT = 0.65;

/** Scatters `count` stars over `area`, one in each of as many columns. */
export function scatterStars(
  seed: number,
  count: number,
  area: Viewport,
  radii: Range,
): Star[] {
  return Array.from({length: count}, (_, index) => {
    const getFraction = (channel: number) =>
      hashToFraction(seed, index, channel);
    return {
      x: ((index + getFraction(CHANNELS.x)) / count - 0.5) * area.width,
      y: (getFraction(CHANNELS.y) - 0.5) * area.height,
      radius: interpolateRange(radii, getFraction(CHANNELS.size) ** 2),
      colorIndex: seed + index,
    };
  });
}

export function createStarGroups(
  depth: StarDepth,
  viewport: Viewport,
): StarGroup[] {
  const {firstSeed, groupCount, groupSize, radii, driftPerSecond} =
    STAR_LAYERS[depth];
  const scale = getViewportScale(viewport);
  const spread = 1 - 1 / groupSize;
  const area = {
    width: viewport.width * spread,
    height: viewport.height * spread,
  };

  return Array.from({length: groupCount}, (_, index) => {
    const seed = firstSeed + index;
    const lifetimeMs = interpolateRange(
      LIFETIME_RANGE_MS,
      hashToFraction(seed, 0, CHANNELS.period),
    );
    return {
      seed,
      stars: scatterStars(seed, groupSize, area, [
        radii[0] * scale,
        radii[1] * scale,
      ]),
      lifetimeMs,
      driftLength: (driftPerSecond * scale * lifetimeMs) / SECOND_MS,
    };
  });
}

export function getStarFrame(
  {seed, stars, lifetimeMs, driftLength}: StarGroup,
  {viewport, direction, intensity}: EffectOptions,
  timeMs: number,
  beats: Beats,
): SpriteFrame {
  'worklet';
  const phase = hashToFraction(seed, 0, CHANNELS.phase);
  const {cycleIndex, progress} = getCycle(timeMs, lifetimeMs, phase);
  const unitX = 2 * hashToFraction(seed, cycleIndex, CHANNELS.x) - 1;
  const unitY = 2 * hashToFraction(seed, cycleIndex, CHANNELS.y) - 1;
  const spin = 2 * hashToFraction(seed, cycleIndex, CHANNELS.angle) - 1;
  const drift = (progress - 0.5) * driftLength;

  const shimmerPeriodMs = interpolateRange(SHIMMER_PERIOD_RANGE_MS, phase);
  const level =
    Math.sin(Math.PI * progress) ** 1.5 *
    (1 + SHIMMER_DEPTH * Math.sin((2 * Math.PI * timeMs) / shimmerPeriodMs)) *
    (1 + BEAT_GAIN * intensity * getBeatLevel(timeMs, beats));

  // Scaling or rotating several stars would displace them, so a group only fades.
  const isSingle = stars.length === 1;
  const extent = isSingle ? STAR_EXTENT_VIEWPORTS : GROUP_EXTENT_VIEWPORTS;
  const spreadY =
    Math.sign(unitY) * Math.abs(unitY) ** VERTICAL_SPREAD_EXPONENT;
  return {
    x: unitX * extent * viewport.width + drift * direction.x,
    y: spreadY * extent * viewport.height + drift * (direction.y - RISE_RATIO),
    scale: isSingle
      ? interpolateRange([MIN_TWINKLE_SCALE, 1], level) *
        interpolateRange(SCALE_RANGE, intensity)
      : 1,
    rotationDeg: isSingle ? spin * MAX_SPIN_DEG * (progress - 0.5) : 0,
    opacity: Math.min(
      1,
      level * (isSingle ? interpolateRange(OPACITY_RANGE, intensity) : 1),
    ),
  };
}
