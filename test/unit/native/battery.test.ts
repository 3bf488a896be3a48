import {DeviceEventEmitter, NativeModules} from 'react-native';
import {getPowerState} from 'react-native-device-info';
import {createBattery} from '../../../src/native/battery';
import {flushPromises} from '../../helpers/nativeModules';

jest.mock('react-native-device-info', () => ({getPowerState: jest.fn()}));
NativeModules.RNDeviceInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const getPowerStateMock = jest.mocked(getPowerState);

it.each([
  [0.0500000007, 'unplugged', 5, false],
  [0, 'unplugged', 0, false],
  [0.579999983, 'charging', 58, true],
  [1, 'full', 100, true],
  [0.8, 'unknown', 80, true],
  [-1, 'unknown', null, false],
] as const)(
  'converts level %d and state %s to percent %p and isCharging %p',
  async (batteryLevel, batteryState, levelPercent, isCharging) => {
    getPowerStateMock.mockResolvedValue({batteryLevel, batteryState});

    expect(await createBattery().getStatus()).toEqual({
      levelPercent,
      isCharging,
    });
  },
);

it('resolves with an unknown level when the query fails', async () => {
  getPowerStateMock.mockRejectedValue(new Error('Simulated query failure'));

  expect(await createBattery().getStatus()).toEqual({
    levelPercent: null,
    isCharging: false,
  });
});

it.each([
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
])('reports the queried status after %s', async event => {
  getPowerStateMock.mockResolvedValue({
    batteryLevel: 0.04,
    batteryState: 'unplugged',
  });
  const listener = jest.fn();
  const unsubscribe = createBattery().subscribe(listener);

  DeviceEventEmitter.emit(event, {batteryLevel: 1, batteryState: 'unknown'});
  await flushPromises();
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{levelPercent: 4, isCharging: false}]]);
});

it('drops a query that completes after unsubscribe', async () => {
  getPowerStateMock.mockResolvedValue({batteryLevel: 1, batteryState: 'full'});
  const listener = jest.fn();
  const unsubscribe = createBattery().subscribe(listener);

  DeviceEventEmitter.emit('RNDeviceInfo_batteryLevelDidChange', 1);
  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
