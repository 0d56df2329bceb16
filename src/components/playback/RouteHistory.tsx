import { useState, type JSX } from 'react';
import type { User } from '../../../domain/schemas/user';
import { createShiftLookup } from '../../../domain/time/work-schedule';
import { useWorkDate } from '../../hooks/use-work-date';
import { useProfile } from '../../hooks/use-profile';
import { useGetDailyRouteQuery } from '../../redux/endpoints/report-endpoints';
import { RouteBrowser } from './RouteBrowser';

interface RouteHistoryProps {
  user: User;
  initialDate?: string;
  initialTime?: number;
}

/** An employee's routes, as an admin sees them. */
export function RouteHistory({
  user,
  initialDate,
  initialTime,
}: RouteHistoryProps): JSX.Element {
  const { organisation, settings } = useProfile();
  const getShift = createShiftLookup({ organisation, user, settings });
  const workDate = useWorkDate(user);
  const [date, setDate] = useState(initialDate ?? workDate);

  return (
    <RouteBrowser
      date={date}
      onDateChange={setDate}
      getShift={getShift}
      query={useGetDailyRouteQuery({ userId: user.id, date })}
      initialTime={date === initialDate ? initialTime : undefined}
    />
  );
}
