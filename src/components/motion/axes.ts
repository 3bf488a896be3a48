/** In the order of a `Vector3`. */
export const AXES = [
  {name: 'X', accentName: 'red'},
  {name: 'Y', accentName: 'green'},
  {name: 'Z', accentName: 'blue'},
] as const;

export type Axis = (typeof AXES)[number];
