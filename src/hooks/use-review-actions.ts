import { useTranslation } from 'react-i18next';
import {
  useDecideCorrectionMutation,
  useMarkDayReviewedMutation,
} from '../redux/endpoints/attendance-endpoints';
import { useToast, useToastAction } from './use-toast';

/** `approval` shows its failure as a toast. `declineCorrection` rejects, for the dialog to show. */
export function useCorrectionDecision(correctionId: string) {
  const { t } = useTranslation('attendance');
  const { showToast } = useToast();
  const [decideCorrection] = useDecideCorrectionMutation();

  async function sendDecision(
    decision: 'approved' | 'declined',
    note: string,
  ): Promise<void> {
    await decideCorrection({ correctionId, decision, note }).unwrap();
    showToast(t(`correction.decided.${decision}`));
  }

  return {
    approval: useToastAction(() => sendDecision('approved', '')),
    declineCorrection: (note: string) => sendDecision('declined', note),
  };
}

/** Accepts a flagged day as it is. */
export function useDayAcceptance(userId: string, date: string) {
  const { t } = useTranslation('attendance');
  const { showToast } = useToast();
  const [markDayReviewed] = useMarkDayReviewedMutation();

  return useToastAction(async () => {
    await markDayReviewed({ userId, date }).unwrap();
    showToast(t('day.markedReviewed'));
  });
}
