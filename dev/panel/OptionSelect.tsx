import type { ReactElement } from 'react';

type OptionSelectProps<Value extends string> = {
  label: string;
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {(Object.keys(options) as Value[]).map((option) => (
          <option key={option} value={option}>
            {options[option]}
          </option>
        ))}
      </select>
    </label>
  );
}
