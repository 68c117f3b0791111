import type { PropsWithChildren } from 'react';

import { formatRequestError } from './devServer';

export function Section({
  title,
  error,
  children,
}: PropsWithChildren<{ title: string; error?: Error | null }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && <p className="error">{formatRequestError(error)}</p>}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
