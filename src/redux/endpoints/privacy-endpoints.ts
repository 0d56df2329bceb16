import {
  readPersonalData,
  watchConsents,
  watchRouteViews,
} from '../../services/data/privacy-sources';
import {
  baseApi,
  defineCallable,
  defineLiveQuery,
  defineOperation,
} from '../base-api';

export const {
  useGetConsentsQuery,
  useGetRouteViewsQuery,
  useExportPersonalDataMutation,
  useDeleteLocationHistoryMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getConsents: build.query(defineLiveQuery(watchConsents)),
    getRouteViews: build.query(defineLiveQuery(watchRouteViews)),
    exportPersonalData: build.mutation(
      defineOperation(({ firebase }, userId: string) =>
        readPersonalData(firebase, userId),
      ),
    ),
    deleteLocationHistory: build.mutation(
      defineCallable('deleteLocationHistory'),
    ),
  }),
});
