import type {ReactNode} from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <details open>
        <summary>{title}</summary>
        {children}
      </details>
    </section>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & {options: readonly Value[]}) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function RangeControl({
  label,
  value,
  onChange,
  ...range
}: ControlProps<number> & {min: number; max: number; step?: number}) {
  return (
    <label>
      {label}: {value}
      <input
        type="range"
        value={value}
        {...range}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function CheckboxControl({
  label,
  value,
  onChange,
}: ControlProps<boolean>) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
