import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {NativeBrightness} from 'candela-hardware';
import {clamp} from '../domain/math/clamp';
import type {ScreenControlPort} from '../ports/ScreenControlPort';

/** Some Android devices turn the backlight off at 0. */
const MIN_BRIGHTNESS = 0.01;

export function createScreenControl(
  nativeBrightness: typeof NativeBrightness,
): ScreenControlPort {
  return {
    setKeepAwake(isKeptAwake) {
      if (isKeptAwake) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },

    setBrightness(brightness) {
      if (brightness === null) {
        nativeBrightness.restoreBrightness();
      } else {
        nativeBrightness.setBrightness(clamp(brightness, MIN_BRIGHTNESS, 1));
      }
    },
  };
}
