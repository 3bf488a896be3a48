// The package ships no types.
declare module 'magvar' {
  /** `declination` is in degrees east, and the total intensity `f` in nT. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): {declination: number; f: number};

  /** The first year of the bundled World Magnetic Model. */
  export const MODEL_EPOCH: number;
}
