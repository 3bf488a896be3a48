import {useMemo} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {addBeat, NO_BEATS, type Beats} from '../domain/concert/effects/beats';
import {useAccessibility} from './useAccessibility';
import {useFrameAccumulator} from './useFrameAccumulator';

/** The inputs of a banner's effects. `timeMs` advances only while `isRunning`. */
export interface BannerClock {
  isRunning: boolean;
  timeMs: SharedValue<number>;
  beats: SharedValue<Beats>;
  /** Reports a beat that will be audible after `delayMs`. */
  scheduleBeat(delayMs: number): void;
}

const REDUCED_MOTION_RATE = 0.5;

export function useBannerClock(isRunning: boolean): BannerClock {
  const rate = useAccessibility().isMotionReduced ? REDUCED_MOTION_RATE : 1;
  const timeMs = useFrameAccumulator(isRunning, rate);
  const beats = useSharedValue(NO_BEATS);

  return useMemo(
    () => ({
      isRunning,
      timeMs,
      beats,
      scheduleBeat: delayMs =>
        scheduleOnUI(() => {
          'worklet';
          beats.set(addBeat(beats.get(), timeMs.get() + delayMs * rate));
        }),
    }),
    [isRunning, timeMs, beats, rate],
  );
}
