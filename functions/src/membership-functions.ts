// Accounts, invites, teams, members, settings and privacy.
import type { CallableRequest } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  limitFailedJoins,
  limitNewOrganisations,
} from './accounts/address-limits';
import { getClientAddress } from './accounts/client-address';
import { createOrganisation as handleCreateOrganisation } from './accounts/create-organisation';
import { joinWithInvite as handleJoinWithInvite } from './accounts/join-with-invite';
import { revokeInvite as handleRevokeInvite } from './invites/revoke-invite';
import * as inviteSending from './invites/send-invite';
import { createSmtpSender } from './mail/mail-sender';
import * as activation from './members/activation';
import { moveEmployee as handleMoveEmployee } from './members/move-employee';
import { setMemberRole as handleSetMemberRole } from './members/set-member-role';
import {
  createAdminCallable,
  createMemberCallable,
  createPublicCallable,
} from './platform/callable';
import { getServer, type Server } from './platform/server';
import * as deletion from './privacy/deletion-requests';
import { ERASURE_TIMEOUT_SEC, resumeErasureJobs } from './privacy/erasure-jobs';
import { exportPersonalData as handleExportPersonalData } from './privacy/export-personal-data';
import * as settings from './settings/update-settings';
import { deleteTeam as handleDeleteTeam } from './teams/delete-team';
import * as teamNaming from './teams/name-teams';
import { setTeamHours as handleSetTeamHours } from './teams/team-hours';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of invites, like: Dayrounds <invites@example.com>',
});

function addMailSender(server: Server): inviteSending.MailingServer {
  const config = { url: smtpUrl.value(), from: mailFrom.value() };
  return { ...server, sendMail: createSmtpSender(config) };
}

function getAddress({ rawRequest }: CallableRequest): string | null {
  return getClientAddress(rawRequest.get('x-forwarded-for'));
}

export const createOrganisation = createPublicCallable(
  'createOrganisation',
  (server, request, functionsRequest) =>
    limitNewOrganisations(server, getAddress(functionsRequest), () =>
      handleCreateOrganisation(server, request),
    ),
);
export const joinWithInvite = createPublicCallable(
  'joinWithInvite',
  (server, request, functionsRequest) =>
    limitFailedJoins(server, getAddress(functionsRequest), () =>
      handleJoinWithInvite(server, request),
    ),
);

export const createInvite = createAdminCallable(
  'createInvite',
  (server, caller, request) =>
    inviteSending.createInvite(addMailSender(server), caller, request),
  { secrets: [smtpUrl] },
);
export const resendInvite = createAdminCallable(
  'resendInvite',
  (server, caller, request) =>
    inviteSending.resendInvite(addMailSender(server), caller, request),
  { secrets: [smtpUrl] },
);
export const revokeInvite = createAdminCallable(
  'revokeInvite',
  handleRevokeInvite,
);

export const createTeam = createAdminCallable(
  'createTeam',
  teamNaming.createTeam,
);
export const renameTeam = createAdminCallable(
  'renameTeam',
  teamNaming.renameTeam,
);
export const deleteTeam = createAdminCallable('deleteTeam', handleDeleteTeam);
export const setTeamHours = createAdminCallable(
  'setTeamHours',
  handleSetTeamHours,
);

export const moveEmployee = createAdminCallable(
  'moveEmployee',
  handleMoveEmployee,
);
export const deactivateEmployee = createAdminCallable(
  'deactivateEmployee',
  activation.deactivateEmployee,
);
export const reactivateEmployee = createAdminCallable(
  'reactivateEmployee',
  activation.reactivateEmployee,
);
export const setMemberRole = createAdminCallable(
  'setMemberRole',
  handleSetMemberRole,
);

export const updateSettings = createAdminCallable(
  'updateSettings',
  settings.updateSettings,
);
export const requestReconsent = createAdminCallable(
  'requestReconsent',
  settings.requestReconsent,
);

export const exportPersonalData = createMemberCallable(
  'exportPersonalData',
  handleExportPersonalData,
  { memory: '1GiB' },
);
export const deleteLocationHistory = createMemberCallable(
  'deleteLocationHistory',
  deletion.deleteLocationHistory,
  { timeoutSeconds: ERASURE_TIMEOUT_SEC },
);
export const deleteAccount = createMemberCallable(
  'deleteAccount',
  deletion.deleteAccount,
  { timeoutSeconds: ERASURE_TIMEOUT_SEC, requiresRecentSignIn: true },
);
export const deleteOrganisation = createAdminCallable(
  'deleteOrganisation',
  deletion.deleteOrganisation,
  { timeoutSeconds: ERASURE_TIMEOUT_SEC, requiresRecentSignIn: true },
);
export const resumeErasures = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: ERASURE_TIMEOUT_SEC },
  () => resumeErasureJobs(getServer()),
);
