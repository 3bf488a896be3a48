import {isSignal} from '../../domain/light/lightSession';
import {
  isBatteryAboveCutoff,
  isBatteryLow,
} from '../../domain/light/lowBattery';
import type {HapticsPort} from '../../ports/HapticsPort';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {BatteryStore} from '../batteryStore';
import {combineSubscriptions} from '../combineSubscriptions';
import type {NoticeStore} from '../noticeStore';
import type {LightStore} from './lightStore';

interface Dependencies {
  light: LightStore;
  battery: BatteryStore;
  notices: NoticeStore;
  haptics: HapticsPort;
}

/**
 * Turns the light off when the battery becomes low. Starting a light on a low
 * battery overrides the cutoff until the level has been above it again.
 */
export function connectBatteryCutoff({
  light,
  battery,
  notices,
  haptics,
}: Dependencies): Unsubscribe {
  let isOverridden = false;

  function overrideIfLitOnLowBattery() {
    if (
      light.getState().session !== null &&
      !isOverridden &&
      isBatteryLow(battery.getState())
    ) {
      isOverridden = true;
      notices.show('Your battery is very low. The light will drain it fast.');
    }
  }

  return combineSubscriptions(
    light.subscribe(overrideIfLitOnLowBattery),
    battery.subscribe((status, previous) => {
      // A shortcut can start a light before the level has been read.
      if (previous.levelPercent === null) {
        overrideIfLitOnLowBattery();
      }
      if (isBatteryAboveCutoff(status)) {
        isOverridden = false;
      }
      const request = light.getState().session?.request;
      if (request === undefined || isOverridden || !isBatteryLow(status)) {
        return;
      }
      // A prompt cannot resume the Morse key, which is lit only while held.
      light.stop(request.mode === 'key' ? null : {kind: 'lowBattery', request});
      if (isSignal(request)) {
        haptics.playAlert();
      }
    }),
  );
}
