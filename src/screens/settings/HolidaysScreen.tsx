import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { splitHolidays } from '../../../domain/admin/holidays';
import type { Holiday } from '../../../domain/schemas/organisation';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { ScreenEmptyState } from '../../components/feedback/ScreenEmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { SectionedList } from '../../components/lists/SectionedList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useRemoveHolidayMutation } from '../../redux/endpoints/settings-endpoints';
import { AddHolidaySheet } from './AddHolidaySheet';

const GROUPS = ['upcoming', 'past'] as const;

export function HolidaysScreen(): JSX.Element {
  const { t } = useTranslation('settings');
  const { holidays } = useProfile().organisation;
  const { formatDate } = useFormatters();
  const [removeHoliday] = useRemoveHolidayMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [holidayToRemove, setHolidayToRemove] = useState<Holiday | null>(null);
  const holidaysByGroup = splitHolidays(holidays, useToday());
  const startAdding = () => setIsAdding(true);

  function renderHoliday(holiday: Holiday): JSX.Element {
    const { name, date } = holiday;
    return (
      <ListRow
        title={name}
        subtitle={`${formatDate(date, 'weekday')} ${formatDate(date, 'withYear')}`}
        trailing={
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('holidays.remove', { name })}
            onPress={() => setHolidayToRemove(holiday)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('holidays.title')}
        action={
          <PillButton
            isCompact
            icon={Plus}
            label={t('holidays.add')}
            onPress={startAdding}
          />
        }
      />
      {holidays.length === 0 ? (
        <ScreenEmptyState
          icon={CalendarHeart}
          title={t('holidays.empty')}
          message={t('holidays.explanation')}
        >
          <PillButton
            icon={Plus}
            label={t('holidays.addTitle')}
            onPress={startAdding}
          />
        </ScreenEmptyState>
      ) : (
        <SectionedList
          sections={GROUPS.filter(
            group => holidaysByGroup[group].length > 0,
          ).map(group => ({
            key: group,
            header: <Section title={t(`holidays.${group}`)} />,
            items: holidaysByGroup[group],
          }))}
          getItemKey={holiday => holiday.date}
          renderItem={renderHoliday}
          footer={<Notice message={t('holidays.explanation')} />}
        />
      )}
      {isAdding && <AddHolidaySheet onClose={() => setIsAdding(false)} />}
      {holidayToRemove !== null && (
        <ConfirmSheet
          isVisible
          isDestructive
          icon={Trash}
          title={t('holidays.removeTitle', { name: holidayToRemove.name })}
          message={t('holidays.removeMessage', {
            date: formatDate(holidayToRemove.date, 'withYear'),
          })}
          confirmLabel={t('holidays.removeAction')}
          onConfirm={() =>
            removeHoliday({ date: holidayToRemove.date }).unwrap()
          }
          onClose={() => setHolidayToRemove(null)}
        />
      )}
    </Screen>
  );
}
