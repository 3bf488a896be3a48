import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import {createPermissions} from '../../../src/native/permissions';
import {flushPromises, setPlatform} from '../../helpers/nativeModules';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const checkMock: jest.SpyInstance = jest.mocked(checkMultiple);
const requestMock: jest.SpyInstance = jest.mocked(requestMultiple);

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

it.each([
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
  ['android', 'location', [FINE, COARSE]],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'microphone', ['ios.permission.MICROPHONE']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'motion', ['ios.permission.MOTION']],
] as const)('requests the %s %s as %j', async (platform, name, expected) => {
  setPlatform(platform);

  await createPermissions().request(name);

  expect(requestMock.mock.calls).toEqual([[expected]]);
});

it('grants motion on Android without a request', async () => {
  expect(await createPermissions().request('motion')).toBe('granted');
  expect(requestMock).not.toHaveBeenCalled();
});

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['blocked', 'granted', 'granted'],
  ['blocked', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])('combines fine %s and coarse %s into %s', async (fine, coarse, expected) => {
  checkMock.mockResolvedValueOnce({[FINE]: fine, [COARSE]: coarse});

  expect(await createPermissions().check('location')).toBe(expected);
});

it.each([
  ['check', checkMock],
  ['request', requestMock],
] as const)('resolves a failed %s as unavailable', async (method, mock) => {
  mock.mockRejectedValueOnce(new Error('Simulated library failure'));

  expect(await createPermissions()[method]('camera')).toBe('unavailable');
});

it('sends a second request only after the first is answered', async () => {
  const answerDialog = jest.fn();
  requestMock.mockReturnValueOnce(
    new Promise(resolve => answerDialog.mockImplementation(resolve)),
  );
  const permissions = createPermissions();
  permissions.request('camera');
  const microphoneRequest = permissions.request('microphone');
  await flushPromises();
  expect(requestMock).toHaveBeenCalledTimes(1);

  answerDialog({'android.permission.CAMERA': 'denied'});

  expect(await microphoneRequest).toBe('granted');
});

it('logs a failure to open the settings', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Simulated library failure');
  jest.mocked(openSettings).mockRejectedValueOnce(error);

  createPermissions().openSettings();
  await flushPromises();

  expect(warn).toHaveBeenCalledWith('openSettings failed', error);
});
