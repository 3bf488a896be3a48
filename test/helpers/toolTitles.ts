export const SENSOR_TOOL_TITLES = [
  'Compass',
  'Level',
  'Metal Detector',
  'G-Force',
  'Gyroscope',
  'Vibration',
  'Sensor Dashboard',
];

export const TOOL_TITLES = [
  ...SENSOR_TOOL_TITLES,
  'Sound Meter',
  'Audio Analysis',
];
