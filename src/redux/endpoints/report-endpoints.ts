import { baseApi, defineCallable } from '../base-api';

export const {
  useGetDailyRouteQuery,
  useBuildReportQuery,
  useExportReportMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    // Neither result outlives its screen: the server records each opening of a
    // route, and a report must include the latest corrections.
    getDailyRoute: build.query({
      ...defineCallable('getDailyRoute'),
      keepUnusedDataFor: 0,
    }),
    buildReport: build.query({
      ...defineCallable('buildReport'),
      keepUnusedDataFor: 0,
    }),
    exportReport: build.mutation(defineCallable('exportReport')),
  }),
});
