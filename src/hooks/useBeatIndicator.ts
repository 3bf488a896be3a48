import {
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const DECAY_MS = 260;

/** `pulse` jumps to 1 at each scheduled beat and decays to 0, without rendering. */
export function useBeatIndicator() {
  const pulse = useSharedValue(0);

  function schedulePulse(delayMs: number) {
    pulse.set(
      withDelay(
        delayMs,
        withSequence(
          withTiming(1, {duration: 0}),
          withTiming(0, {duration: DECAY_MS}),
        ),
      ),
    );
  }

  return {pulse, schedulePulse};
}
