import {
  watchAttendance,
  watchCorrections,
  watchFlaggedDays,
  watchPendingCorrections,
  watchPeriodEvents,
} from '../../services/data/attendance-sources';
import { baseApi, defineCallable, defineLiveQuery } from '../base-api';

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
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getAttendance: build.query(defineLiveQuery(watchAttendance)),
    getFlaggedDays: build.query(defineLiveQuery(watchFlaggedDays)),
    getCorrections: build.query(defineLiveQuery(watchCorrections)),
    getPendingCorrections: build.query(
      defineLiveQuery(watchPendingCorrections),
    ),
    getPeriodEvents: build.query(defineLiveQuery(watchPeriodEvents)),
    requestCorrection: build.mutation(defineCallable('requestCorrection')),
    decideCorrection: build.mutation(defineCallable('decideCorrection')),
    editAttendance: build.mutation(defineCallable('editAttendance')),
    markDayReviewed: build.mutation(defineCallable('markDayReviewed')),
    approvePeriod: build.mutation(defineCallable('approvePeriod')),
    reopenPeriod: build.mutation(defineCallable('reopenPeriod')),
  }),
});
