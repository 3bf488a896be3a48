// Angles are clockwise from the top; lengths are in the coordinates of a `DialCanvas`.
export const START_DEG = -135;
export const RANGE_DEG = 270;
export const ARC_RADIUS = 83;
export const ARC_WIDTH = 6;
