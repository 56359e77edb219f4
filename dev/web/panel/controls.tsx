import { useId, type PropsWithChildren, type ReactElement } from 'react';
import type { Conditions } from '../../standins/conditions';
import { useCondition, usePhone } from '../phone/hooks';
import { Glyph } from '../surrounds/Glyph';

type ConditionOf<Type> = {
  [Name in keyof Conditions]: Conditions[Name] extends Type ? Name : never;
}[keyof Conditions];

export function Group({
  title,
  icon,
  children,
}: PropsWithChildren<{ title: string; icon: string }>): ReactElement {
  return (
    <section className="group">
      <h3>
        <Glyph path={icon} />
        {title}
      </h3>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  name: ConditionOf<boolean>;
  /** The switch is on when the condition is false. */
  inverted?: boolean;
  /** Makes the change, where the app would not otherwise notice it. */
  through?(flip: () => void): void;
}

export function Switch({
  label,
  name,
  inverted = false,
  through = (flip) => flip(),
}: SwitchProps): ReactElement {
  const phone = usePhone();
  const value = useCondition(name);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value !== inverted}
        onChange={() => through(() => phone.set({ [name]: !value }))}
      />
    </label>
  );
}

interface SliderProps {
  label: string;
  name: ConditionOf<number>;
  min?: number;
  max: number;
  unit: string;
}

export function Slider({
  label,
  name,
  unit,
  ...range
}: SliderProps): ReactElement {
  const phone = usePhone();
  const value = Math.round(useCondition(name));
  const id = useId();
  return (
    <div className="row slider">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="range"
        {...range}
        value={value}
        onChange={({ target }) => phone.set({ [name]: target.valueAsNumber })}
      />
      <span aria-hidden>{`${value}${unit}`}</span>
    </div>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  /** The words for each value. */
  choices: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(choices).map(([choice, words]) => (
          <option key={choice} value={choice}>
            {words}
          </option>
        ))}
      </select>
    </div>
  );
}
