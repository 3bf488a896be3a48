import {SECOND_MS} from '../time';
import type {Banner} from './banner';
import type {TextLayout} from './text/layoutText';
import {getViewportScale, type Point, type Viewport} from './viewport';

/**
 * An endless row or column of copies of the text. Its state is one number: the
 * distance in points that it has travelled.
 */
export interface ScrollTrack {
  /** The unit vector of travel, or zero for still text. */
  direction: Point;
  pointsPerMs: number;
  /** The distance between two copies. */
  loopLength: number;
  /** The distance at which copy 0 is centred. */
  centeredDistance: number;
  viewportLength: number;
}

const DIRECTION_VECTORS = {
  none: {x: 0, y: 0},
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
};

const POINTS_PER_SECOND_PER_SPEED = 70;
/** A whole line passes at once vertically, so it needs longer on screen. */
const VERTICAL_SPEED_RATIO = 0.5;
const GAP_VIEWPORTS = 0.25;
/** At distance 0, the text's leading edge is this far past the centre. */
const START_OFFSET_VIEWPORTS = 0.35;

export function getScrollDirection({direction, isStatic}: Banner): Point {
  return DIRECTION_VECTORS[isStatic ? 'none' : direction];
}

export function createScrollTrack(
  banner: Banner,
  layout: TextLayout,
  viewport: Viewport,
): ScrollTrack {
  const direction = getScrollDirection(banner);
  const isVertical = direction.y !== 0;
  const textLength = isVertical ? layout.height : layout.width;
  const viewportLength = isVertical ? viewport.height : viewport.width;
  const pointsPerSecond =
    banner.speed *
    POINTS_PER_SECOND_PER_SPEED *
    getViewportScale(viewport) *
    (isVertical ? VERTICAL_SPEED_RATIO : 1);

  return {
    direction,
    pointsPerMs: banner.isStatic ? 0 : pointsPerSecond / SECOND_MS,
    loopLength: textLength + viewportLength * GAP_VIEWPORTS,
    centeredDistance: Math.max(
      0,
      textLength / 2 - viewportLength * START_OFFSET_VIEWPORTS,
    ),
    viewportLength,
  };
}

/** Returns the distance at which `point` of a copy crosses the viewport's centre. */
export function getCrossingDistance(
  {direction, loopLength, centeredDistance}: ScrollTrack,
  point: Point,
  copyIndex: number,
): number {
  'worklet';
  const offset = point.x * direction.x + point.y * direction.y;
  return centeredDistance + copyIndex * loopLength - offset;
}

/** Returns where `point` of a copy is once the track has travelled `distance`. */
export function getScrolledPoint(
  {direction, loopLength, centeredDistance}: ScrollTrack,
  point: Point,
  copyIndex: number,
  distance: number,
): Point {
  'worklet';
  const offset = distance - centeredDistance - copyIndex * loopLength;
  return {x: point.x + direction.x * offset, y: point.y + direction.y * offset};
}
