import { CalendarOff } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

export function NoWorkDays(): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <EmptyState
      icon={CalendarOff}
      tone="neutral"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
