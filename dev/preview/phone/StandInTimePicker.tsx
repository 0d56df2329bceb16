import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { TimePickerProps } from '../../../src/components/platform-views';
import { useTheme } from '../../../src/themes/use-theme';

export function StandInTimePicker({
  title,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [time, setTime] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div
        className="time-picker"
        data-testid="time-picker"
        style={{ background: colors.sheet, color: colors.textPrimary }}
      >
        <label>
          {title}
          <input
            type="time"
            value={time}
            onChange={event => setTime(event.target.value)}
          />
        </label>
        <button onClick={onCancel}>{cancelLabel}</button>
        <button
          disabled={time === ''}
          style={{ background: colors.accent, color: colors.onAccent }}
          onClick={() => onConfirm(time)}
        >
          {confirmLabel}
        </button>
      </div>
    </Modal>
  );
}
