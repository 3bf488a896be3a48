import {trigger} from 'react-native-haptic-feedback';
import {createHaptics} from '../../../src/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it('leaves a tick subject to the system settings', () => {
  createHaptics().playTick();

  expect(trigger).toHaveBeenLastCalledWith('clockTick');
});

it('plays an alert in silent mode', () => {
  createHaptics().playAlert();

  expect(trigger).toHaveBeenLastCalledWith('notificationError', {
    ignoreAndroidSystemSettings: true,
  });
});
