import { ActionIcon, Box, Button, Group, Text, TextInput } from '@mantine/core';
import { Plus, Trash } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { listLeaveNewestFirst } from '../../../../domain/admin/members';
import type { LeavePeriod, User } from '../../../../domain/schemas/user';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useLeaveForm } from '../../../../src/hooks/use-time-off-forms';
import { useRemoveLeaveMutation } from '../../../../src/redux/endpoints/settings-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Dialog } from '../../components/dialogs/Dialog';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { useInputProps } from '../../components/forms/use-input-props';

interface LeaveDialogProps {
  member: User;
  onClose: () => void;
}

function AddLeaveDialog({ member, onClose }: LeaveDialogProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { form, submission, setStartDate } = useLeaveForm(member.id, onClose);
  return (
    <FormDialog
      title={t('leave.add')}
      message={member.name}
      submitLabel={t('common:save')}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Group grow align="start">
        <TextInput
          {...useInputProps(form.control, 'startDate')}
          data-autofocus
          type="date"
          label={t('leave.startDate')}
          onChange={event => setStartDate(event.currentTarget.value)}
        />
        <TextInput
          {...useInputProps(form.control, 'endDate')}
          type="date"
          label={t('leave.endDate')}
        />
      </Group>
      <TextInput
        {...useInputProps(form.control, 'note')}
        label={t('leave.note')}
        description={t('leave.noteHint')}
      />
    </FormDialog>
  );
}

/** The member's leave. Adding or removing a period replaces the list until it is done. */
export function LeaveDialog({
  member,
  onClose,
}: LeaveDialogProps): JSX.Element {
  const { t } = useTranslation('people');
  const { formatDateRange } = useFormatters();
  const [removeLeave] = useRemoveLeaveMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [leaveToRemove, setLeaveToRemove] = useState<LeavePeriod | null>(null);
  const newestFirst = listLeaveNewestFirst(member);

  if (isAdding) {
    return (
      <AddLeaveDialog member={member} onClose={() => setIsAdding(false)} />
    );
  }
  if (leaveToRemove !== null) {
    return (
      <ConfirmDialog
        isDestructive
        title={t('leave.removeTitle')}
        message={t('leave.removeMessage', {
          dates: formatDateRange(leaveToRemove),
        })}
        actionLabel={t('leave.removeAction')}
        onConfirm={() =>
          removeLeave({ userId: member.id, leaveId: leaveToRemove.id }).unwrap()
        }
        onClose={() => setLeaveToRemove(null)}
      />
    );
  }
  return (
    <Dialog
      title={`${t('actions.leave')} · ${member.name}`}
      message={t('leave.explanation')}
      onClose={onClose}
    >
      {newestFirst.length === 0 && (
        <Text ta="center" fw={500} py="lg">
          {t('leave.empty')}
        </Text>
      )}
      {newestFirst.map(leave => (
        <Group
          key={leave.id}
          px="md"
          py="sm"
          bdrs="md"
          wrap="nowrap"
          bg="var(--color-surface-raised)"
        >
          <Box flex={1} miw={0}>
            <Text fw={500}>{formatDateRange(leave)}</Text>
            {leave.note && (
              <Text size="xs" c="dimmed">
                {leave.note}
              </Text>
            )}
          </Box>
          <ActionIcon
            color="danger"
            aria-label={t('leave.remove', { dates: formatDateRange(leave) })}
            onClick={() => setLeaveToRemove(leave)}
          >
            <Trash size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Button
        data-autofocus
        ml="auto"
        leftSection={<Plus size={16} />}
        onClick={() => setIsAdding(true)}
      >
        {t('leave.add')}
      </Button>
    </Dialog>
  );
}
