import { Button, Group, Textarea } from '@mantine/core';
import { Check } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import type { Correction } from '../../../../domain/schemas/attendance';
import {
  useCorrectionDecision,
  useDayAcceptance,
} from '../../../../src/hooks/use-review-actions';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

export function DecisionButtons({
  correction,
}: {
  correction: Correction;
}): JSX.Element {
  const { t } = useTranslation('attendance');
  const { approval, declineCorrection } = useCorrectionDecision(correction.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const [note, setNote] = useState('');

  return (
    <Group gap="xs" justify="end" wrap="nowrap">
      <Button
        variant="default"
        px="md"
        disabled={approval.isPending}
        onClick={() => setIsDeclining(true)}
      >
        {t('correction.decline')}
      </Button>
      <Button
        px="md"
        loading={approval.isPending}
        onClick={() => approval.run()}
      >
        {t('correction.approve')}
      </Button>
      {isDeclining && (
        <ConfirmDialog
          isDestructive
          title={t('correction.declineTitle')}
          message={t('correction.declineMessage')}
          actionLabel={t('correction.decline')}
          onConfirm={() => declineCorrection(note)}
          onClose={() => setIsDeclining(false)}
        >
          <Textarea
            data-autofocus
            rows={3}
            label={t('correction.declineNote', { name: correction.userName })}
            maxLength={LIMITS.noteLength}
            value={note}
            onChange={event => setNote(event.currentTarget.value)}
          />
        </ConfirmDialog>
      )}
    </Group>
  );
}

export function AcceptDayButton({
  userId,
  date,
}: {
  userId: string;
  date: string;
}): JSX.Element {
  const { t } = useTranslation('attendance');
  const acceptance = useDayAcceptance(userId, date);
  return (
    <Button
      variant="light"
      leftSection={<Check size={16} />}
      loading={acceptance.isPending}
      onClick={() => acceptance.run()}
    >
      {t('day.markReviewed')}
    </Button>
  );
}
