import { useTranslation } from 'react-i18next';
import type {
  ApprovedPeriod,
  PeriodEvent,
} from '../../domain/schemas/organisation';
import { useGetPeriodEventsQuery } from '../redux/endpoints/attendance-endpoints';
import { replaceQueryData, type Query } from './combine-queries';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';

export interface PeriodLogEntry {
  event: PeriodEvent;
  /** Who did it, and when. */
  description: string;
  /** The period that this approval still locks. */
  lockedPeriod: ApprovedPeriod | undefined;
}

/** Every approval and reopening, newest first. */
export function usePeriodLog(): Query<PeriodLogEntry[]> {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const { approvedPeriods } = useProfile().organisation;
  const query = useGetPeriodEventsQuery();

  return replaceQueryData(
    query,
    query.currentData?.map(event => ({
      event,
      description: t(`periods.event.${event.type}`, {
        name: event.actor.name,
        time: formatDateTime(event.createdAt),
      }),
      lockedPeriod: approvedPeriods.find(
        period =>
          period.approvedAt === event.createdAt &&
          period.startDate === event.startDate,
      ),
    })),
  );
}
