// The parts that every panel of the desk is made of.
import type { ReactElement, ReactNode } from 'react';
import type { DeviceState } from '../../stand-ins/device-state';
import type { PreviewPhone } from '../phone/preview-phone';
import { useObservable } from '../use-observable';

export interface PanelProps {
  phone: PreviewPhone;
}

export function useDeviceState({ controls }: PreviewPhone): DeviceState {
  return useObservable({
    getValue: controls.getState,
    subscribe: controls.subscribe,
  });
}

export function Panel(props: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="panel" aria-label={props.title}>
      <h2>{props.title}</h2>
      {props.children}
    </section>
  );
}

export function Toggle(props: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <label>
      {props.label}
      <input
        type="checkbox"
        checked={props.isOn}
        onChange={event => props.onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` are values by their label. The first is selected at first. */
export function Choice<Value>(props: {
  label: string;
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <label>
      {props.label}
      <select
        onChange={event =>
          props.onChange(props.options[event.target.value] as Value)
        }
      >
        {Object.keys(props.options).map(label => (
          <option key={label}>{label}</option>
        ))}
      </select>
    </label>
  );
}
