import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns a value that grows by `ratePerMs` on the UI thread while `isRunning`.
 * It follows elapsed time, so the refresh rate does not affect it.
 */
export function useFrameAccumulator(
  isRunning: boolean,
  ratePerMs: number,
): SharedValue<number> {
  const total = useSharedValue(0);
  const addFrame = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      total.set(total.get() + (timeSincePreviousFrame ?? 0) * ratePerMs);
    },
    [total, ratePerMs],
  );
  const frameCallback = useFrameCallback(addFrame, false);
  useEffect(
    () => frameCallback.setActive(isRunning),
    [frameCallback, isRunning],
  );
  return total;
}
