import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import type { TimePickerProps } from '../../components/platform-views';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useTheme } from '../../themes/use-theme';
import { formatPickerDate, toPickerDate } from './picker-time';

export function IosTimePicker({
  title,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): JSX.Element {
  const { scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toPickerDate(value));

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <PillButton
            variant="secondary"
            label={cancelLabel}
            onPress={onCancel}
          />
          <PillButton
            label={confirmLabel}
            onPress={() => onConfirm(formatPickerDate(selectedDate))}
          />
        </ButtonRow>
      }
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        // Selects the 24-hour clock that the app shows everywhere.
        locale="en-GB"
        themeVariant={scheme}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
