export interface Viewport {
  width: number;
  height: number;
}

/** In points from the centre of the viewport; y increases downwards. */
export interface Point {
  x: number;
  y: number;
}

/** The landscape phone for which sizes and speeds are specified. */
export const REFERENCE_VIEWPORT: Viewport = {width: 844, height: 390};

/** Returns the factor that gives a banner the same proportions on `viewport`. */
export function getViewportScale({width, height}: Viewport): number {
  return Math.min(width, height) / REFERENCE_VIEWPORT.height;
}
