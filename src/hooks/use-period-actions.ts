import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSchemas } from '../../domain/api/requests';
import { hasApprovedDate } from '../../domain/attendance/approved-periods';
import { isDateInRange, type DateRange } from '../../domain/time/calendar-date';
import {
  useApprovePeriodMutation,
  useReopenPeriodMutation,
} from '../redux/endpoints/attendance-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useProfile } from './use-profile';
import { useReviewItems } from './use-review-items';
import { useToast } from './use-toast';

/** Only a period that has ended can be approved. */
export const FINISHED_PRESETS = ['lastWeek', 'lastMonth'] as const;

export function usePeriodApproval(range: DateRange) {
  const { t } = useTranslation('review');
  const { showToast } = useToast();
  const [sendApproval] = useApprovePeriodMutation();
  const { organisation } = useProfile();
  const openItemCount = useReviewItems().currentData?.filter(({ date }) =>
    isDateInRange(date, range),
  ).length;

  function getReviewWarning(): string | null {
    if (openItemCount === undefined) {
      return t('periods.openItemsUnknown');
    }
    return openItemCount > 0
      ? t('periods.openItems', { count: openItemCount })
      : null;
  }

  return {
    /** True when a date of `range` is approved already. */
    isLocked: hasApprovedDate(organisation, range),
    /** Null only once the review items have loaded and none is in `range`. */
    reviewWarning: getReviewWarning(),
    approvePeriod: async () => {
      await sendApproval(range).unwrap();
      showToast(t('periods.approvedToast'));
    },
  };
}

const reopenFormSchema = requestSchemas.reopenPeriod.pick({ reason: true });

export function useReopenPeriodForm(periodId: string, onSaved: () => void) {
  const { t } = useTranslation('review');
  const { showToast } = useToast();
  const [reopenPeriod] = useReopenPeriodMutation();
  const form = useForm({
    resolver: zodResolver(reopenFormSchema),
    defaultValues: { reason: '' },
  });
  const submission = useFormSubmit(form, async ({ reason }) => {
    await reopenPeriod({ periodId, reason }).unwrap();
    onSaved();
    showToast(t('periods.reopenedToast'));
  });
  return { form, submission };
}
