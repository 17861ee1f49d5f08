import type { ReactElement, ReactNode } from "react";

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Section(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

/** options maps each value to its label. */
export function ChoiceField<Value extends string>(
  props: FieldProps<Value> & { options: Record<Value, string> },
): ReactElement {
  const { label, value, options, onChange } = props;
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="choices">
        {(Object.keys(options) as Value[]).map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {options[option]}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SelectField(
  props: FieldProps<string> & { options: { id: string; name: string }[] },
): ReactElement {
  return (
    <label className="field">
      <span>{props.label}</span>
      <select value={props.value} onChange={(event) => props.onChange(event.target.value)}>
        {props.options.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SliderField(
  props: FieldProps<number> & { max: number; unit: string },
): ReactElement {
  return (
    <label className="field">
      <span>{props.label}</span>
      <input
        type="range"
        max={props.max}
        value={props.value}
        onChange={(event) => props.onChange(event.target.valueAsNumber)}
      />
      <output>{`${Math.round(props.value)}${props.unit}`}</output>
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="checkbox">
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
