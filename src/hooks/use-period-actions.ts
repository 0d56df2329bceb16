import { useTranslation } from 'react-i18next';
import { isDateInRange, type DateRange } from '../../domain/time/calendar-date';
import {
  useApprovePeriodMutation,
  useReopenPeriodMutation,
} from '../redux/endpoints/attendance-endpoints';
import { useReviewItems } from './use-review-items';
import { useToast } from './use-toast';

/** Only a period that has ended can be approved. */
export const FINISHED_PRESETS = ['lastWeek', 'lastMonth'] as const;

export function usePeriodApproval(range: DateRange) {
  const { t } = useTranslation('review');
  const { showToast } = useToast();
  const [sendApproval] = useApprovePeriodMutation();
  const { currentData: items = [] } = useReviewItems();

  return {
    openItemCount: items.filter(({ date }) => isDateInRange(date, range))
      .length,
    approvePeriod: async () => {
      await sendApproval(range).unwrap();
      showToast(t('periods.approvedToast'));
    },
  };
}

export function useReopenPeriod(
  periodId: string,
): (reason: string) => Promise<void> {
  const { t } = useTranslation('review');
  const { showToast } = useToast();
  const [sendReopening] = useReopenPeriodMutation();

  return async reason => {
    await sendReopening({ periodId, reason }).unwrap();
    showToast(t('periods.reopenedToast'));
  };
}
