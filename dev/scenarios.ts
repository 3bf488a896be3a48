import type {PermissionStatus} from '../src/ports/PermissionPort';
import type {DeviceOptions} from '../test/fakes/createFakeServices';

function setAllPermissions(status: PermissionStatus): DeviceOptions {
  return {
    permissions: {
      camera: status,
      microphone: status,
      location: status,
      motion: status,
    },
  };
}

/** Selected with the `scenario` URL parameter. */
export const SCENARIOS: Record<string, DeviceOptions> = {
  default: {},
  'first-launch': setAllPermissions('denied'),
  'permissions-blocked': setAllPermissions('blocked'),
  'no-torch': {hasTorch: false},
  'basic-torch': {hasStrengthLevels: false},
  'torch-failing': {torch: {failure: 'failed'}},
  'torch-in-use': {torch: {failure: 'unavailable'}},
  'low-battery': {battery: {levelPercent: 4}},
  'no-sensors': {
    missingSensors: [
      'accelerometer',
      'gyroscope',
      'magnetometer',
      'barometer',
      'light',
      'proximity',
    ],
    permissions: {microphone: 'unavailable', location: 'unavailable'},
  },
  'reduced-motion': {accessibility: {isMotionReduced: true}},
  'screen-reader': {accessibility: {isScreenReaderEnabled: true}},
};

export function getScenarioName(): string {
  return (
    new URLSearchParams(window.location.search).get('scenario') ?? 'default'
  );
}

export function selectScenario(name: string) {
  window.location.search = `?scenario=${name}`;
}
