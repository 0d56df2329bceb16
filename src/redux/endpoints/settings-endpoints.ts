import { watchSettingsRevisions } from '../../services/data/attendance-sources';
import { baseApi, defineCallableMutation, defineLiveQuery } from '../base-api';

export const {
  useGetSettingsRevisionsQuery,
  useUpdateSettingsMutation,
  useRequestReconsentMutation,
  useSetTeamHoursMutation,
  useAddHolidayMutation,
  useRemoveHolidayMutation,
  useAddLeaveMutation,
  useRemoveLeaveMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getSettingsRevisions: defineLiveQuery(build, watchSettingsRevisions),
    updateSettings: defineCallableMutation(build, 'updateSettings'),
    requestReconsent: defineCallableMutation(build, 'requestReconsent'),
    setTeamHours: defineCallableMutation(build, 'setTeamHours'),
    addHoliday: defineCallableMutation(build, 'addHoliday'),
    removeHoliday: defineCallableMutation(build, 'removeHoliday'),
    addLeave: defineCallableMutation(build, 'addLeave'),
    removeLeave: defineCallableMutation(build, 'removeLeave'),
  }),
});
