const LIGHT_LEVELS = [
  {maxLux: 10, description: 'Dark'},
  {maxLux: 100, description: 'Dim'},
  {maxLux: 1000, description: 'Indoor light'},
  {maxLux: 30_000, description: 'Daylight'},
];

/** Names the everyday surroundings in which `illuminanceLux` is typical. */
export function describeIlluminance(illuminanceLux: number): string {
  const level = LIGHT_LEVELS.find(({maxLux}) => illuminanceLux < maxLux);
  return level?.description ?? 'Direct sunlight';
}
