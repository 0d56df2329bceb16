import {
  baseApi,
  defineCallableMutation,
  defineCallableQuery,
} from '../base-api';

export const {
  useGetDailyRouteQuery,
  useBuildReportQuery,
  useExportReportMutation,
} = baseApi
  .injectEndpoints({
    endpoints: build => ({
      getDailyRoute: defineCallableQuery(build, 'getDailyRoute'),
      buildReport: defineCallableQuery(build, 'buildReport'),
      exportReport: defineCallableMutation(build, 'exportReport'),
    }),
  })
  .enhanceEndpoints({
    addTagTypes: ['Report'],
    endpoints: { buildReport: { providesTags: ['Report'] } },
  });
