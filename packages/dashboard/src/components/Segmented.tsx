import type { ReactElement } from 'react';

interface Props {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
}

export function Segmented({ label, options, value, onChange }: Props): ReactElement {
  return (
    <div role="group" aria-label={label} className="segmented">
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
