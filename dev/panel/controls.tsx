import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, type ReactNode, useId } from 'react';
import { type StoreApi, useStore } from 'zustand';

type IconName = ComponentProps<typeof Ionicons>['name'];

export function Icon({ name, size = 18 }: { name: IconName; size?: number }) {
  return (
    <span className="icon" aria-hidden>
      <Ionicons name={name} size={size} color="currentColor" />
    </span>
  );
}

interface GroupProps {
  title: string;
  icon: IconName;
  children: ReactNode;
}

export function Card({ title, icon, aside, children }: GroupProps & { aside?: ReactNode }) {
  return (
    <section className="card">
      <div className="card-head">
        <Icon name={icon} />
        <h2>{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}

/** A card that stays shut until it is wanted. */
export function Drawer({ title, icon, about, children }: GroupProps & { about: string }) {
  return (
    <details className="drawer">
      <summary className="card-head">
        <Icon name={icon} />
        <h2>{title}</h2>
        <span className="hint">{about}</span>
        <Icon name="chevron-down" />
      </summary>
      <div className="drawer-body">{children}</div>
    </details>
  );
}

/** A control that shows and sets one field of a store. */
interface BoundProps<State, Field> {
  label: string;
  store: StoreApi<State>;
  field: Field;
}

function useField<State, Field extends keyof State>(store: StoreApi<State>, field: Field) {
  const value = useStore(store, (state) => state[field]);
  const set = (next: unknown) => store.setState((state) => ({ ...state, [field]: next }));
  return [value, set] as const;
}

export function Switch<State extends Record<Field, boolean>, Field extends keyof State>({
  label,
  store,
  field,
}: BoundProps<State, Field>) {
  const [on, set] = useField(store, field);
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" checked={on} onChange={() => set(!on)} />
    </label>
  );
}

type Options<Value> = readonly (readonly [value: Value, title: string])[];

interface SegmentsProps<Value> {
  label: string;
  options: Options<Value>;
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const id = useId();
  return (
    <div className="row" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="segments">
        {options.map(([option, title]) => (
          <label key={title}>
            <input
              className="cover"
              type="radio"
              name={id}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {title}
          </label>
        ))}
      </div>
    </div>
  );
}

export function Choice<State, Field extends keyof State>({
  store,
  field,
  ...rest
}: BoundProps<State, Field> & { options: Options<NoInfer<State[Field]>> }) {
  const [value, set] = useField(store, field);
  return <Segments {...rest} value={value} onChange={set} />;
}

export function Problem({ children }: { children: string | null }) {
  if (!children) return null;
  return (
    <p className="problem" role="alert">
      <Icon name="alert-circle" />
      {children}
    </p>
  );
}
