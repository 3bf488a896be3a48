import {convertToRadians, FULL_TURN_DEG} from './angles';

/** Returns the point at `angleDeg` clockwise from the top of a circle around the origin. */
export function computeDialPoint(angleDeg: number, radius: number) {
  const angleRad = convertToRadians(angleDeg);
  return {x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad)};
}

/** Returns the multiples of `stepDeg` in one turn, starting at 0. */
export function listDialAngles(stepDeg: number): number[] {
  return Array.from(
    {length: FULL_TURN_DEG / stepDeg},
    (_, index) => index * stepDeg,
  );
}

/** Returns one SVG path with a radial tick at each angle. */
export function createTickPath(
  anglesDeg: readonly number[],
  innerRadius: number,
  outerRadius: number,
): string {
  function formatPoint(angleDeg: number, radius: number) {
    const {x, y} = computeDialPoint(angleDeg, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }
  return anglesDeg
    .map(
      angleDeg =>
        `M${formatPoint(angleDeg, innerRadius)}L${formatPoint(angleDeg, outerRadius)}`,
    )
    .join('');
}
