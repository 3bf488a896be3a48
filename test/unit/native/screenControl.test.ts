import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createScreenControl} from '../../../src/native/screenControl';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const native = {setBrightness: jest.fn(), restoreBrightness: jest.fn()};
const screenControl = createScreenControl(native);

beforeEach(() => jest.clearAllMocks());

it.each([
  [1, 1],
  [0.3, 0.3],
  [0, 0.01],
  [1.5, 1],
])('applies a brightness of %d as %d', (brightness, expected) => {
  screenControl.setBrightness(brightness);

  expect(native.setBrightness.mock.calls).toEqual([[expected]]);
});

it("restores the system's brightness for null", () => {
  screenControl.setBrightness(null);

  expect(native.restoreBrightness).toHaveBeenCalledTimes(1);
  expect(native.setBrightness).not.toHaveBeenCalled();
});

it('keeps the screen awake', () => {
  screenControl.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('lets the screen sleep again', () => {
  screenControl.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
