import {
  watchAlerts,
  watchGeofences,
  watchUnreadAlertCount,
} from '../../services/data/organisation-sources';
import { baseApi, defineCallableMutation, defineLiveQuery } from '../base-api';

export const {
  useGetGeofencesQuery,
  useSaveGeofenceMutation,
  useDeleteGeofenceMutation,
  useGetAlertsQuery,
  useGetUnreadAlertCountQuery,
  useMarkAlertsReadMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getGeofences: defineLiveQuery(build, watchGeofences),
    saveGeofence: defineCallableMutation(build, 'saveGeofence'),
    deleteGeofence: defineCallableMutation(build, 'deleteGeofence'),
    getAlerts: defineLiveQuery(build, watchAlerts),
    getUnreadAlertCount: defineLiveQuery(build, watchUnreadAlertCount),
    markAlertsRead: defineCallableMutation(build, 'markAlertsRead'),
  }),
});
