import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createCorrectionFormSchema,
  type CorrectionFields,
} from '../../domain/attendance/correction-form';
import type { DailyAttendance } from '../../domain/attendance/daily-attendance';
import {
  useEditAttendanceMutation,
  useRequestCorrectionMutation,
} from '../redux/endpoints/attendance-endpoints';
import { useFormSubmit } from './use-form-submit';
import { useFormatters } from './use-formatters';
import { useProfile } from './use-profile';
import { useToast } from './use-toast';

/** An employee's form sends a request; an admin's edits the day directly. */
export function useCorrectionForm(day: DailyAttendance, onSaved: () => void) {
  const { t } = useTranslation('attendance');
  const { showToast } = useToast();
  const isAdmin = useProfile().user.role === 'admin';
  const { formatTime, formatDistanceValue, distanceUnit } = useFormatters();
  const [requestCorrection] = useRequestCorrectionMutation();
  const [editAttendance] = useEditAttendanceMutation();

  const defaultValues: CorrectionFields = {
    clockIn: day.clockIn === null ? '' : formatTime(day.clockIn),
    clockOut: day.clockOut === null ? '' : formatTime(day.clockOut),
    distanceKm: formatDistanceValue(day.distanceKm),
    reason: '',
  };
  // An upload can change `day` while the form is open, so the comparison uses its first values.
  const [schema] = useState(() =>
    createCorrectionFormSchema(day.date, defaultValues, distanceUnit),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submission = useFormSubmit(form, async request => {
    await (
      isAdmin
        ? editAttendance({ ...request, userId: day.userId })
        : requestCorrection(request)
    ).unwrap();
    onSaved();
    showToast(t(isAdmin ? 'correction.saved' : 'correction.sent'));
  });

  return { isAdmin, form, submission };
}
