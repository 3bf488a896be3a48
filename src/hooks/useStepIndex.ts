import {useState} from 'react';
import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Returns how many whole steps `value` has passed, rendering once per step. */
export function useStepIndex(value: SharedValue<number>, stepSize: number) {
  const [stepIndex, setStepIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(value.get() / stepSize),
    (index, previousIndex) => {
      if (index !== (previousIndex ?? 0)) {
        scheduleOnRN(setStepIndex, index);
      }
    },
  );
  return stepIndex;
}
