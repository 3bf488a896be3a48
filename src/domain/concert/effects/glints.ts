import {
  getCrossingDistance,
  getScrolledPoint,
  type ScrollTrack,
} from '../scrollTrack';
import type {TextLayout} from '../text/layoutText';
import type {Point} from '../viewport';
import {easeInOut, interpolateRange, type Range} from './easing';
import {CHANNELS, hashToFraction} from './random';
import {
  getCycle,
  HIDDEN_FRAME,
  type EffectOptions,
  type SpriteFrame,
} from './sprites';

export interface GlintOptions extends EffectOptions {
  anchors: Point[];
  track: ScrollTrack;
}

export const GLINT_COUNT = 5;
export const GLINT_RADIUS_EM = 0.42;

const FIRST_SEED = 300;
const PERIOD_RANGE_MS: Range = [1300, 2100];
/** Fractions of the period. The glint is hidden for the remainder. */
const RISE_FRACTION = 0.16;
const FALL_FRACTION = 0.4;
const SCALE_RANGE: Range = [0.5, 1.15];
const SPIN_DEG = 110;

/** The offsets from a run's left edge and centre line to its top left corner. */
const CORNER_INSET_EM = 0.11;
const CAPITAL_TOP_EM = 0.32;
const LOWERCASE_TOP_EM = 0.12;
/** These have no ink in that corner, so they glint at the top centre. */
const CENTERED_ANCHOR_PATTERN = /^[ACGJOQS0-9acdegoqs]$/;
const LOW_PUNCTUATION_PATTERN = /^[.,:;_…~=+-]/;

/** Returns one point on the top edge of each run of letters. */
export function getGlintAnchors({runs, fontSize}: TextLayout): Point[] {
  return runs
    .filter(run => !run.isEmoji && !LOW_PUNCTUATION_PATTERN.test(run.text))
    .map(({text, x, y, width}) => {
      const isCapital = text === text.toUpperCase();
      return {
        x: CENTERED_ANCHOR_PATTERN.test(text)
          ? x
          : x - width / 2 + CORNER_INSET_EM * fontSize,
        y: y - (isCapital ? CAPITAL_TOP_EM : LOWERCASE_TOP_EM) * fontSize,
      };
    });
}

/** Returns the position at `distance` of the anchor that is nearest to `target`. */
function findNearestAnchor(
  {anchors, track}: GlintOptions,
  target: Point,
  distance: number,
): Point {
  'worklet';
  const targetOffset =
    target.x * track.direction.x + target.y * track.direction.y;
  let nearestPoint = target;
  let minSeparation = Infinity;
  anchors.forEach(anchor => {
    const copyIndex = Math.round(
      (distance - targetOffset - getCrossingDistance(track, anchor, 0)) /
        track.loopLength,
    );
    const point = getScrolledPoint(track, anchor, copyIndex, distance);
    const separation = Math.hypot(point.x - target.x, point.y - target.y);
    if (separation < minSeparation) {
      minSeparation = separation;
      nearestPoint = point;
    }
  });
  return nearestPoint;
}

/** A glint flares on a letter in its own column of the viewport, and follows it. */
export function getGlintFrame(
  glintIndex: number,
  options: GlintOptions,
  timeMs: number,
  distance: number,
): SpriteFrame {
  'worklet';
  const {anchors, track, viewport, intensity} = options;
  const seed = FIRST_SEED + glintIndex;
  const periodMs = interpolateRange(
    PERIOD_RANGE_MS,
    hashToFraction(seed, 0, CHANNELS.period),
  );
  const phase = hashToFraction(seed, 0, CHANNELS.phase);
  const {cycleIndex, progress} = getCycle(timeMs, periodMs, phase);
  const progressSincePeak = progress - RISE_FRACTION;
  if (anchors.length === 0 || progressSincePeak >= FALL_FRACTION) {
    return HIDDEN_FRAME;
  }

  const column = glintIndex + hashToFraction(seed, cycleIndex, CHANNELS.x);
  const target = {
    x: (column / GLINT_COUNT - 0.5) * viewport.width,
    y: (hashToFraction(seed, cycleIndex, CHANNELS.y) - 0.5) * viewport.height,
  };
  const travelDistance = progressSincePeak * periodMs * track.pointsPerMs;
  const peakPoint = findNearestAnchor(
    options,
    target,
    distance - travelDistance,
  );
  const level =
    easeInOut(progress / RISE_FRACTION) -
    easeInOut(progressSincePeak / FALL_FRACTION);
  return {
    x: peakPoint.x + travelDistance * track.direction.x,
    y: peakPoint.y + travelDistance * track.direction.y,
    scale: interpolateRange(
      [0.1, interpolateRange(SCALE_RANGE, intensity)],
      level,
    ),
    rotationDeg: progressSincePeak * SPIN_DEG,
    opacity: Math.min(1, 2 * level),
  };
}
