import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformViews } from '../platform-views';
import { SelectField } from './SelectField';

interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  value: string;
  /** Shown instead of `value`, at which the picker still opens. */
  placeholder?: string;
  onChange: (value: string) => void;
  /** An `ErrorReason`. */
  error?: string;
}

export function TimeField({
  label,
  value,
  placeholder,
  onChange,
  error,
}: TimeFieldProps): JSX.Element {
  const { t } = useTranslation('common');
  const { TimePicker } = usePlatformViews();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={placeholder ?? value}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={label}
          value={value}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={time => {
            setIsOpen(false);
            onChange(time);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
