import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type JSX } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listTimeZones, toLocalTime } from '../../../domain/time/time-zone';
import { SelectField } from '../../components/inputs/SelectField';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { useNow } from '../../hooks/use-now';

/** `America/New_York` becomes `America / New York`. */
function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

export function TimeZoneField(): JSX.Element {
  const { t } = useTranslation('auth');
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<{ timeZone: string }>({ name: 'timeZone' });

  // The list needs the rules of every zone, so it is built only while it is shown.
  const options = useMemo(
    () =>
      (isOpen ? listTimeZones() : []).map(timeZone => ({
        value: timeZone,
        label: formatTimeZone(timeZone),
        description: t('create.localTime', {
          time: toLocalTime(now, timeZone),
        }),
      })),
    [isOpen, now, t],
  );

  return (
    <>
      <SelectField
        icon={Globe}
        label={t('create.timeZone')}
        value={formatTimeZone(value)}
        error={error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        isVisible={isOpen}
        title={t('create.timeZone')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
