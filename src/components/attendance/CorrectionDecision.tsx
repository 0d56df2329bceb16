import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { Correction } from '../../../domain/schemas/attendance';
import { useCorrectionDecision } from '../../hooks/use-review-actions';
import { ButtonRow } from '../buttons/ButtonRow';
import { PillButton } from '../buttons/PillButton';
import { TextField } from '../inputs/TextField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface CorrectionDecisionProps {
  correction: Correction;
}

export function CorrectionDecision({
  correction,
}: CorrectionDecisionProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { approval, declineCorrection } = useCorrectionDecision(correction.id);
  const [isDeclining, setIsDeclining] = useState(false);
  const [declineNote, setDeclineNote] = useState('');

  return (
    <>
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          label={t('correction.decline')}
          isDisabled={approval.isPending}
          onPress={() => setIsDeclining(true)}
        />
        <PillButton
          isCompact
          label={t('correction.approve')}
          isLoading={approval.isPending}
          onPress={approval.run}
        />
      </ButtonRow>
      <ConfirmSheet
        isDestructive
        isVisible={isDeclining}
        title={t('correction.declineTitle')}
        message={t('correction.declineMessage')}
        confirmLabel={t('correction.decline')}
        onConfirm={() => declineCorrection(declineNote)}
        onClose={() => setIsDeclining(false)}
      >
        <TextField
          multiline
          label={t('correction.declineNote', { name: correction.userName })}
          maxLength={LIMITS.noteLength}
          value={declineNote}
          onChangeText={setDeclineNote}
        />
      </ConfirmSheet>
    </>
  );
}
