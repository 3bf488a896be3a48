import type {ViewProps} from 'react-native';
import {clamp} from '../../domain/math/clamp';

export interface AdjustableProps {
  label: string;
  value: number;
  /** The value as shown and spoken, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** Rounds to a multiple of `step` within the range, without float residue. */
export function snapToStep(
  value: number,
  {min, max, step}: AdjustableProps,
): number {
  return clamp(Number((Math.round(value / step) * step).toFixed(6)), min, max);
}

/** Returns the view props that let a screen reader read and adjust a slider. */
export function getAdjustableProps(props: AdjustableProps): ViewProps {
  const {label, value, valueText, step, onChange} = props;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction({nativeEvent}) {
      const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
      onChange(snapToStep(value + direction * step, props));
    },
  };
}
