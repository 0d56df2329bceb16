import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { requestSchemas } from '../../domain/api/requests';
import type { DailyAttendance } from '../../domain/attendance/daily-attendance';
import { convertFromKm, convertToKm } from '../../domain/distance-unit';
import type { DistanceUnit } from '../../domain/schemas/settings';
import { parseDecimal } from '../../domain/typed-decimal';
import {
  useEditAttendanceMutation,
  useRequestCorrectionMutation,
} from '../redux/endpoints/attendance-endpoints';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';

/** Text as typed. A time is empty when the day has none; the distance is in the organisation's unit. */
const fieldsSchema = z.object({
  clockIn: z.string(),
  clockOut: z.string(),
  distanceKm: z.string(),
  reason: z.string(),
});
type CorrectionFields = z.output<typeof fieldsSchema>;

/** A figure that the person left alone is sent as null, so that it keeps its exact value. */
function createFormSchema(
  date: string,
  initial: CorrectionFields,
  unit: DistanceUnit,
) {
  return fieldsSchema
    .transform(({ clockIn, clockOut, distanceKm, reason }) => ({
      date,
      reason,
      clockIn: clockIn === initial.clockIn ? null : clockIn,
      clockOut: clockOut === initial.clockOut ? null : clockOut,
      distanceKm:
        distanceKm === initial.distanceKm
          ? null
          : convertToKm(parseDecimal(distanceKm), unit),
    }))
    .pipe(requestSchemas.requestCorrection);
}

/** An employee's form sends a request; an admin's edits the day directly. */
export function useCorrectionForm(day: DailyAttendance) {
  const isAdmin = useProfile().user.role === 'admin';
  const { formatTime, distanceUnit } = useFormatters();
  const [requestCorrection] = useRequestCorrectionMutation();
  const [editAttendance] = useEditAttendanceMutation();

  const defaultValues: CorrectionFields = {
    clockIn: day.clockIn === null ? '' : formatTime(day.clockIn),
    clockOut: day.clockOut === null ? '' : formatTime(day.clockOut),
    distanceKm: convertFromKm(day.distanceKm, distanceUnit).toFixed(1),
    reason: '',
  };
  // An upload can change `day` while the form is open, so the comparison uses its first values.
  const [schema] = useState(() =>
    createFormSchema(day.date, defaultValues, distanceUnit),
  );

  return {
    isAdmin,
    form: useForm({ resolver: zodResolver(schema), defaultValues }),
    saveCorrection: (request: z.output<typeof schema>) =>
      isAdmin
        ? editAttendance({ ...request, userId: day.userId }).unwrap()
        : requestCorrection(request).unwrap(),
  };
}
