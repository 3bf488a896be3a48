import {useEffect, useState} from 'react';
import {
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import {wrapSignedDegrees} from '../domain/math/angles';
import {useAccessibility} from './useAccessibility';

/** Critically damped, with a lag of one display update. */
const SPRING_CONFIG = {mass: 1, stiffness: 900, damping: 60};

/** Follows `target` on the UI thread, which fills the frames between readings. */
export function useSpringValue(target: number): SharedValue<number> {
  const {isMotionReduced} = useAccessibility();
  const value = useSharedValue(target);

  useEffect(() => {
    value.set(isMotionReduced ? target : withSpring(target, SPRING_CONFIG));
  }, [value, target, isMotionReduced]);

  return value;
}

/** As `useSpringValue`, along the shorter arc: 1° after 359° becomes 361°. */
export function useSpringAngle(targetDeg: number): SharedValue<number> {
  const [angles, setAngles] = useState({targetDeg, unwrappedDeg: targetDeg});
  if (targetDeg !== angles.targetDeg) {
    const changeDeg = wrapSignedDegrees(targetDeg - angles.targetDeg);
    setAngles({targetDeg, unwrappedDeg: angles.unwrappedDeg + changeDeg});
  }
  return useSpringValue(angles.unwrappedDeg);
}
