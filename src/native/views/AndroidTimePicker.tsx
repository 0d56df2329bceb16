import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../../components/platform-views';
import { formatPickerDate, toPickerDate } from './picker-time';

/** Opens the dialog once. The library's component resets it on every render. */
export function AndroidTimePicker({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerDate(date)),
  );
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(value),
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value, confirmLabel, cancelLabel]);

  return null;
}
