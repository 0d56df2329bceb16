import {
  watchAttendance,
  watchCorrections,
  watchFlaggedDays,
  watchPendingCorrections,
  watchPeriodEvents,
} from '../../services/data/attendance-sources';
import { baseApi, defineCallableMutation, defineLiveQuery } from '../base-api';

export const {
  useGetAttendanceQuery,
  useGetFlaggedDaysQuery,
  useGetCorrectionsQuery,
  useGetPendingCorrectionsQuery,
  useGetPeriodEventsQuery,
  useRequestCorrectionMutation,
  useDecideCorrectionMutation,
  useEditAttendanceMutation,
  useMarkDayReviewedMutation,
  useApprovePeriodMutation,
  useReopenPeriodMutation,
} = baseApi
  .injectEndpoints({
    endpoints: build => ({
      getAttendance: defineLiveQuery(build, watchAttendance),
      getFlaggedDays: defineLiveQuery(build, watchFlaggedDays),
      getCorrections: defineLiveQuery(build, watchCorrections),
      getPendingCorrections: defineLiveQuery(build, watchPendingCorrections),
      getPeriodEvents: defineLiveQuery(build, watchPeriodEvents),
      requestCorrection: defineCallableMutation(build, 'requestCorrection'),
      decideCorrection: defineCallableMutation(build, 'decideCorrection'),
      editAttendance: defineCallableMutation(build, 'editAttendance'),
      markDayReviewed: defineCallableMutation(build, 'markDayReviewed'),
      approvePeriod: defineCallableMutation(build, 'approvePeriod'),
      reopenPeriod: defineCallableMutation(build, 'reopenPeriod'),
    }),
  })
  .enhanceEndpoints({
    addTagTypes: ['Report'],
    // A period unlocks before its late uploads are applied, so only the response marks the end.
    endpoints: { reopenPeriod: { invalidatesTags: ['Report'] } },
  });
