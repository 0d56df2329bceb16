import {
  watchAlerts,
  watchGeofences,
  watchUnreadAlertCount,
} from '../../services/data/organisation-sources';
import { baseApi, defineCallable, defineLiveQuery } from '../base-api';

export const {
  useGetGeofencesQuery,
  useSaveGeofenceMutation,
  useDeleteGeofenceMutation,
  useGetAlertsQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getGeofences: build.query(defineLiveQuery(watchGeofences)),
    saveGeofence: build.mutation(defineCallable('saveGeofence')),
    deleteGeofence: build.mutation(defineCallable('deleteGeofence')),
    getAlerts: build.query(defineLiveQuery(watchAlerts)),
    getUnreadAlertCount: build.query(defineLiveQuery(watchUnreadAlertCount)),
    markAlertsRead: build.mutation(defineCallable('markAlertsRead')),
  }),
});
