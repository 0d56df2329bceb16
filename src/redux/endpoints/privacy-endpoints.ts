import {
  readPersonalData,
  watchConsents,
  watchRouteViews,
} from '../../services/data/privacy-sources';
import { baseApi, defineLiveQuery, defineMutation } from '../base-api';

export const {
  useGetConsentsQuery,
  useGetRouteViewsQuery,
  useExportPersonalDataMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getConsents: defineLiveQuery(build, watchConsents),
    getRouteViews: defineLiveQuery(build, watchRouteViews),
    exportPersonalData: defineMutation(build, ({ firebase }, userId: string) =>
      readPersonalData(firebase, userId),
    ),
  }),
});
