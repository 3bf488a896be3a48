import {FULL_TURN_DEG, wrapDegrees} from '../math/angles';

export type NorthReference = 'magnetic' | 'true';

const COMPASS_POINTS = [
  {abbreviation: 'N', name: 'north'},
  {abbreviation: 'NE', name: 'north-east'},
  {abbreviation: 'E', name: 'east'},
  {abbreviation: 'SE', name: 'south-east'},
  {abbreviation: 'S', name: 'south'},
  {abbreviation: 'SW', name: 'south-west'},
  {abbreviation: 'W', name: 'west'},
  {abbreviation: 'NW', name: 'north-west'},
];

export interface Heading {
  angleDeg: number;
  /** A whole number from 0 to 359. */
  roundedDeg: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  northReference: NorthReference;
}

/** Measures from true north, or from magnetic north if `declinationDeg` is null. */
export function resolveHeading(
  magneticHeadingDeg: number,
  declinationDeg: number | null,
): Heading {
  const angleDeg = wrapDegrees(magneticHeadingDeg + (declinationDeg ?? 0));
  const pointCount = COMPASS_POINTS.length;
  const pointIndex = Math.round((angleDeg / FULL_TURN_DEG) * pointCount);
  return {
    angleDeg,
    roundedDeg: wrapDegrees(Math.round(angleDeg)),
    compassPoint: COMPASS_POINTS[pointIndex % pointCount],
    northReference: declinationDeg === null ? 'magnetic' : 'true',
  };
}
