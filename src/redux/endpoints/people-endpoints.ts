import {
  watchDeviceStatuses,
  watchMembers,
  watchOpenInvites,
  watchTeams,
} from '../../services/data/organisation-sources';
import { baseApi, defineCallableMutation, defineLiveQuery } from '../base-api';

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
    getMembers: defineLiveQuery(build, watchMembers),
    getDeviceStatuses: defineLiveQuery(build, watchDeviceStatuses),
    getTeams: defineLiveQuery(build, watchTeams),
    getOpenInvites: defineLiveQuery(build, watchOpenInvites),
    createInvite: defineCallableMutation(build, 'createInvite'),
    resendInvite: defineCallableMutation(build, 'resendInvite'),
    revokeInvite: defineCallableMutation(build, 'revokeInvite'),
    createTeam: defineCallableMutation(build, 'createTeam'),
    renameTeam: defineCallableMutation(build, 'renameTeam'),
    deleteTeam: defineCallableMutation(build, 'deleteTeam'),
    moveEmployee: defineCallableMutation(build, 'moveEmployee'),
    deactivateEmployee: defineCallableMutation(build, 'deactivateEmployee'),
    reactivateEmployee: defineCallableMutation(build, 'reactivateEmployee'),
    setMemberRole: defineCallableMutation(build, 'setMemberRole'),
  }),
});
