import {
  watchDeviceStatuses,
  watchMembers,
  watchOpenInvites,
  watchTeams,
} from '../../services/data/organisation-sources';
import { baseApi, defineCallable, defineLiveQuery } from '../base-api';

export const {
  useGetMembersQuery,
  useGetDeviceStatusesQuery,
  useGetTeamsQuery,
  useGetOpenInvitesQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useDeleteTeamMutation,
  useMoveEmployeeMutation,
  useDeactivateEmployeeMutation,
  useReactivateEmployeeMutation,
  useSetMemberRoleMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getMembers: build.query(defineLiveQuery(watchMembers)),
    getDeviceStatuses: build.query(defineLiveQuery(watchDeviceStatuses)),
    getTeams: build.query(defineLiveQuery(watchTeams)),
    getOpenInvites: build.query(defineLiveQuery(watchOpenInvites)),
    createInvite: build.mutation(defineCallable('createInvite')),
    resendInvite: build.mutation(defineCallable('resendInvite')),
    revokeInvite: build.mutation(defineCallable('revokeInvite')),
    createTeam: build.mutation(defineCallable('createTeam')),
    renameTeam: build.mutation(defineCallable('renameTeam')),
    deleteTeam: build.mutation(defineCallable('deleteTeam')),
    moveEmployee: build.mutation(defineCallable('moveEmployee')),
    deactivateEmployee: build.mutation(defineCallable('deactivateEmployee')),
    reactivateEmployee: build.mutation(defineCallable('reactivateEmployee')),
    setMemberRole: build.mutation(defineCallable('setMemberRole')),
  }),
});
