import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import { deleteGeofence as handleDeleteGeofence } from './geofences/delete-geofence';
import { markAlertsRead as handleMarkAlertsRead } from './geofences/mark-alerts-read';
import { saveGeofence as handleSaveGeofence } from './geofences/save-geofence';
import { handleStatusWrite } from './ingestion/handle-status-write';
import { repairUploads } from './ingestion/repair-uploads';
import { createAdminCallable, createMemberCallable } from './platform/callable';
import {
  listOrganisationIds,
  runForOrganisations,
} from './platform/organisation-jobs';
import { getServer } from './platform/server';
import { createFirestorePushSender } from './push/firestore-push-sender';
import { registerDevice as handleRegisterDevice } from './push/register-device';
import { runRetentionJob } from './retention/apply-retention';
import { getDailyRoute as handleGetDailyRoute } from './routes/get-daily-route';

const NIGHTLY_OPTIONS: Omit<ScheduleOptions, 'schedule'> = {
  timeZone: 'UTC',
  timeoutSeconds: 1_800,
  retryCount: 5,
  memory: '512MiB',
};

export const processDeviceStatus = onDocumentWritten(
  { document: 'DeviceStatus/{userId}', retry: true, memory: '512MiB' },
  ({ params, data }) => {
    const server = getServer();
    return handleStatusWrite(
      server,
      createFirestorePushSender(server),
      params.userId,
      data?.after.data(),
    );
  },
);

export const repairRecentUploads = onSchedule(
  { ...NIGHTLY_OPTIONS, schedule: '0 1 * * *' },
  async () => {
    const server = getServer();
    const pushSender = createFirestorePushSender(server);
    const orgIds = await listOrganisationIds(server);
    await runForOrganisations('Repair', orgIds, orgId =>
      repairUploads(server, pushSender, orgId),
    );
  },
);

export const applyNightlyRetention = onSchedule(
  { ...NIGHTLY_OPTIONS, schedule: '0 2 * * *' },
  async () => {
    const server = getServer();
    await runRetentionJob(server, await listOrganisationIds(server));
  },
);

export const getDailyRoute = createMemberCallable(
  'getDailyRoute',
  handleGetDailyRoute,
);
export const registerDevice = createMemberCallable(
  'registerDevice',
  handleRegisterDevice,
);
export const saveGeofence = createAdminCallable(
  'saveGeofence',
  handleSaveGeofence,
);
export const deleteGeofence = createAdminCallable(
  'deleteGeofence',
  handleDeleteGeofence,
);
export const markAlertsRead = createAdminCallable(
  'markAlertsRead',
  handleMarkAlertsRead,
);
