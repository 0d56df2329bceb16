import { Button } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { RouteOff } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema } from '../../../../domain/schemas/primitives';
import type { User } from '../../../../domain/schemas/user';
import { addDays } from '../../../../domain/time/calendar-date';
import { useRouteText } from '../../../../src/hooks/use-route-text';
import { useWorkDate } from '../../../../src/hooks/use-work-date';
import { useGetDailyRouteQuery } from '../../../../src/redux/endpoints/report-endpoints';
import { useUrlFilters } from '../../hooks/use-url-filters';
import { DateStepper } from '../dates/DateStepper';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import classes from './EmployeeRoute.module.css';
import { RoutePlayer } from './RoutePlayer';

const SKELETON_HEIGHTS = [360, 68];

/** A held arrow key moves the slider faster than browsers allow the URL to change. */
const URL_UPDATE_DELAY_MS = 300;

const filtersSchema = z.object({
  date: dateSchema.nullable().catch(null),
  time: z.coerce.number().positive().nullable().catch(null),
});

/** The playback of one date's route. It opens at the URL's `date` and `time`. */
export function EmployeeRoute({ member }: { member: User }): JSX.Element {
  const { t } = useTranslation('history');
  const { describeMissingRoute } = useRouteText();
  const workDate = useWorkDate(member);
  const [filters, updateFilters] = useUrlFilters(filtersSchema);
  const date = filters.date ?? workDate;
  const query = useGetDailyRouteQuery({ userId: member.id, date });
  const saveTime = useDebouncedCallback(
    (time: number) => updateFilters({ date, time }),
    URL_UPDATE_DELAY_MS,
  );

  function showDate(nextDate: string): void {
    saveTime.cancel();
    updateFilters({ date: nextDate, time: null });
  }

  return (
    <div className={classes.layout}>
      <DateStepper date={date} onChange={showDate} />
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({ route }) =>
          route ? (
            <RoutePlayer
              key={`${member.id}:${date}`}
              route={route}
              initialTime={filters.time ?? undefined}
              onTimeChosen={saveTime}
            />
          ) : (
            <EmptyState
              icon={RouteOff}
              tone="neutral"
              title={t('empty.title')}
              message={describeMissingRoute(date)}
            >
              <Button
                variant="default"
                onClick={() => showDate(addDays(date, -1))}
              >
                {t('empty.previousDay')}
              </Button>
            </EmptyState>
          )
        }
      </QueryState>
    </div>
  );
}
