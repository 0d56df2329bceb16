import {
  ActionIcon,
  Badge,
  Button,
  Group,
  Text,
  TextInput,
} from '@mantine/core';
import { CalendarHeart, Plus, Trash } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { splitHolidays } from '../../../../domain/admin/holidays';
import type { Holiday } from '../../../../domain/schemas/organisation';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useToday } from '../../../../src/hooks/use-now';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useHolidayForm } from '../../../../src/hooks/use-time-off-forms';
import { useRemoveHolidayMutation } from '../../../../src/redux/endpoints/settings-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useInputProps } from '../../components/forms/use-input-props';
import { DataTable, type Column } from '../../components/table/DataTable';

function AddHolidayDialog({ onClose }: { onClose: () => void }): JSX.Element {
  const { t } = useTranslation(['settings', 'common']);
  const { form, submission } = useHolidayForm(onClose);
  return (
    <FormDialog
      title={t('holidays.addTitle')}
      submitLabel={t('common:save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <TextInput
        {...useInputProps(form.control, 'name')}
        data-autofocus
        autoComplete="off"
        label={t('holidays.name')}
      />
      <TextInput
        {...useInputProps(form.control, 'date')}
        type="date"
        label={t('holidays.date')}
      />
    </FormDialog>
  );
}

function RemoveButton({
  holiday: { name, date },
}: {
  holiday: Holiday;
}): JSX.Element {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatters();
  const [removeHoliday] = useRemoveHolidayMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionIcon
        display="flex"
        aria-label={t('holidays.remove', { name })}
        onClick={() => setIsConfirming(true)}
      >
        <Trash size={16} />
      </ActionIcon>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('holidays.removeTitle', { name })}
          message={t('holidays.removeMessage', {
            date: formatDate(date, 'withYear'),
          })}
          actionLabel={t('holidays.removeAction')}
          onConfirm={() => removeHoliday({ date }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function HolidaysPage(): JSX.Element {
  const { t } = useTranslation(['settings', 'web']);
  const { formatDate } = useFormatters();
  const { holidays } = useProfile().organisation;
  const { upcoming, past } = splitHolidays(holidays, useToday());
  const [isAdding, setIsAdding] = useState(false);
  const columns: Column<Holiday>[] = [
    {
      key: 'name',
      header: t('holidays.name'),
      getSortValue: ({ name }) => name,
      render: ({ name }) => (
        <Text fw={500} truncate>
          {name}
        </Text>
      ),
    },
    {
      key: 'date',
      header: t('holidays.date'),
      getSortValue: ({ date }) => date,
      render: ({ date }) =>
        `${formatDate(date, 'weekday')}, ${formatDate(date, 'withYear')}`,
    },
    {
      key: 'status',
      header: t('web:columns.status'),
      width: '20%',
      render: holiday =>
        upcoming.includes(holiday) ? (
          <Badge>{t('holidays.upcoming')}</Badge>
        ) : (
          <Badge color="neutral">{t('holidays.past')}</Badge>
        ),
    },
    {
      key: 'actions',
      header: t('web:columns.actions'),
      isHeaderHidden: true,
      width: 62,
      render: holiday => <RemoveButton holiday={holiday} />,
    },
  ];

  return (
    <>
      <Group justify="space-between">
        <Text c="dimmed">{t('holidays.explanation')}</Text>
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => setIsAdding(true)}
        >
          {t('holidays.addTitle')}
        </Button>
      </Group>
      {holidays.length === 0 ? (
        <EmptyState icon={CalendarHeart} title={t('holidays.empty')} />
      ) : (
        <DataTable
          label={t('holidays.title')}
          columns={columns}
          rows={[...upcoming, ...past]}
          getRowKey={({ date }) => date}
        />
      )}
      {isAdding && <AddHolidayDialog onClose={() => setIsAdding(false)} />}
    </>
  );
}
