import { onDocumentWritten } from 'firebase-functions/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import * as review from './attendance/mark-day-reviewed';
import { processTimeEntry } from './attendance/process-time-entry';
import * as holidays from './calendar/holidays';
import * as leave from './calendar/leave';
import * as corrections from './corrections/corrections';
import * as approval from './periods/approve-period';
import * as reopening from './periods/reopen-period';
import { createAdminCallable, createMemberCallable } from './platform/callable';
import { getServer } from './platform/server';
import * as reports from './reports/reports';

/** The largest report needs an instance's memory to itself. */
const REPORT_OPTIONS: CallableOptions = {
  memory: '512MiB',
  concurrency: 1,
  timeoutSeconds: 120,
};

/** Attendance outlives the entries that it came from, so a deletion changes nothing. */
export const onTimeEntryWritten = onDocumentWritten(
  { document: 'TimeEntry/{entryId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) {
      await processTimeEntry(getServer(), data.after.data());
    }
  },
);

export const buildReport = createAdminCallable(
  'buildReport',
  reports.buildReport,
  REPORT_OPTIONS,
);
export const exportReport = createAdminCallable(
  'exportReport',
  reports.exportReport,
  REPORT_OPTIONS,
);

export const requestCorrection = createMemberCallable(
  'requestCorrection',
  corrections.requestCorrection,
);
export const decideCorrection = createAdminCallable(
  'decideCorrection',
  corrections.decideCorrection,
);
export const editAttendance = createAdminCallable(
  'editAttendance',
  corrections.editAttendance,
);
export const markDayReviewed = createAdminCallable(
  'markDayReviewed',
  review.markDayReviewed,
);

export const approvePeriod = createAdminCallable(
  'approvePeriod',
  approval.approvePeriod,
);
export const reopenPeriod = createAdminCallable(
  'reopenPeriod',
  reopening.reopenPeriod,
);

export const addHoliday = createAdminCallable(
  'addHoliday',
  holidays.addHoliday,
);
export const removeHoliday = createAdminCallable(
  'removeHoliday',
  holidays.removeHoliday,
);
export const addLeave = createAdminCallable('addLeave', leave.addLeave);
export const removeLeave = createAdminCallable(
  'removeLeave',
  leave.removeLeave,
);
