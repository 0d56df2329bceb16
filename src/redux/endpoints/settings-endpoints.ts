import { watchSettingsRevisions } from '../../services/data/attendance-sources';
import { baseApi, defineCallable, defineLiveQuery } from '../base-api';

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
    getSettingsRevisions: build.query(defineLiveQuery(watchSettingsRevisions)),
    updateSettings: build.mutation(defineCallable('updateSettings')),
    requestReconsent: build.mutation(defineCallable('requestReconsent')),
    setTeamHours: build.mutation(defineCallable('setTeamHours')),
    addHoliday: build.mutation(defineCallable('addHoliday')),
    removeHoliday: build.mutation(defineCallable('removeHoliday')),
    addLeave: build.mutation(defineCallable('addLeave')),
    removeLeave: build.mutation(defineCallable('removeLeave')),
  }),
});
