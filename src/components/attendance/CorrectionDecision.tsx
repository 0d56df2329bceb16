import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import type { Correction } from '../../../domain/schemas/attendance';
import { useDecideCorrectionMutation } from '../../redux/endpoints/attendance-endpoints';
import { ButtonRow } from '../buttons/ButtonRow';
import { PillButton } from '../buttons/PillButton';
import { useToast, useToastAction } from '../../hooks/use-toast';
import { TextField } from '../inputs/TextField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface CorrectionDecisionProps {
  correction: Correction;
}

export function CorrectionDecision({
  correction,
}: CorrectionDecisionProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { showToast } = useToast();
  const [decideCorrection] = useDecideCorrectionMutation();
  const [isDeclining, setIsDeclining] = useState(false);
  const [declineNote, setDeclineNote] = useState('');

  async function sendDecision(
    decision: 'approved' | 'declined',
    note: string,
  ): Promise<void> {
    const correctionId = correction.id;
    await decideCorrection({ correctionId, decision, note }).unwrap();
    showToast(t(`correction.decided.${decision}`));
  }
  const approval = useToastAction(() => sendDecision('approved', ''));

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
        onConfirm={() => sendDecision('declined', declineNote)}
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
