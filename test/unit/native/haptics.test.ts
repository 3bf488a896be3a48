import {trigger, triggerPattern} from 'react-native-haptic-feedback';
import {createHaptics} from '../../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

it('leaves a tick subject to the system settings', () => {
  createHaptics().playTick();

  expect(trigger).toHaveBeenLastCalledWith('clockTick');
});

it('plays an alert as a full-strength pattern, also in silent mode', () => {
  createHaptics().playAlert();

  expect(triggerPattern).toHaveBeenLastCalledWith(
    [{type: 'continuous', time: 0, duration: 120, intensity: 1}],
    {enableVibrateFallback: true, ignoreAndroidSystemSettings: true},
  );
});
