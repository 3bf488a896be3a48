import {wrapDegrees} from '../math/angles';

/**
 * The EGM96 geoid at each whole degree, one byte a node. Rows run from 90° south
 * to 90° north, and columns eastwards from Greenwich.
 */
export const GEOID_ROW_COUNT = 181;
export const GEOID_COLUMN_COUNT = 360;
export const GEOID_FIRST_LATITUDE_DEG = -90;
/** A byte holds the height in whole metres plus this bias. */
export const GEOID_BIAS_M = 128;

/** One character a byte. It is loaded on first use, which only Android makes. */
let grid: string | undefined;

function getNodeHeightM(rowIndex: number, columnIndex: number): number {
  grid ??= atob(require('../../assets/geoid.generated.json').heightsBase64);
  const nodeIndex =
    rowIndex * GEOID_COLUMN_COUNT + (columnIndex % GEOID_COLUMN_COUNT);
  return grid.charCodeAt(nodeIndex) - GEOID_BIAS_M;
}

/** Interpolates linearly between the values at the integers around `position`. */
function interpolateAt(position: number, getValue: (index: number) => number) {
  const fraction = position % 1;
  return (
    getValue(Math.floor(position)) * (1 - fraction) +
    getValue(Math.ceil(position)) * fraction
  );
}

/** Returns the height of mean sea level above the WGS84 ellipsoid. */
export function computeGeoidHeightM(
  latitudeDeg: number,
  longitudeDeg: number,
): number {
  return interpolateAt(latitudeDeg - GEOID_FIRST_LATITUDE_DEG, rowIndex =>
    interpolateAt(wrapDegrees(longitudeDeg), columnIndex =>
      getNodeHeightM(rowIndex, columnIndex),
    ),
  );
}
