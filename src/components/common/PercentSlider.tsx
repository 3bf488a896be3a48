import {SliderRow} from './SliderRow';

interface PercentSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  onChange(value: number): void;
}

export function PercentSlider(props: PercentSliderProps) {
  return (
    <SliderRow
      {...props}
      valueText={`${Math.round(props.value * 100)}%`}
      min={0}
      max={1}
      step={0.05}
    />
  );
}
