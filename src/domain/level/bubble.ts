import type {Tilt} from '../sensors/orientation';
import {isEdgePlacement, type Placement} from './placement';

/** The tilt at which the bubble has covered half of its travel. */
const HALF_TRAVEL_DEG = 5;

/** Maps a tilt into (-1, 1), most sensitively near level, as a curved vial does. */
export function computeBubbleTravel(tiltDeg: number): number {
  return tiltDeg / (Math.abs(tiltDeg) + HALF_TRAVEL_DEG);
}

/** Returns the bubble's position in the unit circle, with y down as on a screen. */
export function computeBubblePosition({pitchDeg, rollDeg}: Tilt) {
  const travel = computeBubbleTravel(Math.hypot(pitchDeg, rollDeg));
  const directionRad = Math.atan2(pitchDeg, -rollDeg);
  return {
    x: travel * Math.cos(directionRad),
    y: travel * Math.sin(directionRad),
  };
}

/** Returns the side that the bubble is nearest to, as the user sees the screen. */
export function findHighSide({pitchDeg, rollDeg}: Tilt, placement: Placement) {
  if (isEdgePlacement(placement) || Math.abs(rollDeg) >= Math.abs(pitchDeg)) {
    return rollDeg > 0 ? 'left' : 'right';
  }
  return pitchDeg > 0 ? 'bottom' : 'top';
}
