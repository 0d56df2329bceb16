import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendanceMonth } from '../../components/attendance/AttendanceMonth';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { useProfile } from '../../hooks/use-profile';

export function AttendanceScreen(): JSX.Element {
  const { t } = useTranslation('attendance');
  const { user } = useProfile();
  return (
    <Screen>
      <TitleHeader title={t('title')} />
      <AttendanceMonth user={user} />
    </Screen>
  );
}
