import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type JSX } from 'react';
import { useFormatters } from '../../hooks/use-formatters';
import { DateCalendar } from '../calendars/DateCalendar';
import { ModalSheet } from '../sheets/ModalSheet';
import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD` */
  value: string;
  onChange: (value: string) => void;
  /** An `ErrorReason`. */
  error?: string;
}

export function DateField({
  label,
  value,
  onChange,
  error,
}: DateFieldProps): JSX.Element {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        icon={CalendarDays}
        label={label}
        value={formatDate(value, 'withYear')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <DateCalendar
          selection={{ startDate: value, endDate: value }}
          onDatePress={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </ModalSheet>
    </>
  );
}
