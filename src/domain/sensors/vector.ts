/** On Android's device axes: x right, y towards the top edge, z out of the screen. */
export type Vector3 = readonly [x: number, y: number, z: number];

export const STANDARD_GRAVITY_MPS2 = 9.80665;

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
  ];
}

export function computeMagnitude(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** `vector` must not be zero. */
export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / computeMagnitude(vector));
}
