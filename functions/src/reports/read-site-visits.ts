import { z } from 'zod';
import { DomainError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { SiteVisitRow } from '../../../domain/reports/report';
import {
  pairVisitEvents,
  type SiteVisit,
} from '../../../domain/reports/site-visits';
import { getAttendanceId } from '../../../domain/schemas/attendance';
import { geofenceEventSchema } from '../../../domain/schemas/geofence';
import type { User } from '../../../domain/schemas/user';
import { listDates, type DateRange } from '../../../domain/time/calendar-date';
import { toLocalTime } from '../../../domain/time/time-zone';
import { findMembership } from '../../../domain/time/work-schedule';
import { createConverter } from '../platform/collections';
import { isInRequestedTeam, type ReportContext } from './report-context';
import {
  listPageRanges,
  listReportQueries,
  readGroups,
} from './report-queries';

const visitEventSchema = geofenceEventSchema.pick({
  userId: true,
  workDate: true,
  geofenceId: true,
  geofenceName: true,
  type: true,
  ts: true,
});

const lastPointSchema = z
  .object({ tracked: z.object({ clockOut: z.number() }) })
  .optional();
const lastPointsSchema = z.object({
  inputs: lastPointSchema,
  deferredInputs: lastPointSchema,
});

/** One person's visits on one work date. */
interface VisitDay {
  attendanceId: string;
  user: User;
  date: string;
  team: string;
  visits: SiteVisit[];
}

/** Rows are ordered by date, name and arrival. */
export async function readSiteVisitRows(
  context: ReportContext,
): Promise<SiteVisitRow[]> {
  await assertRowLimit(context);
  const pages: SiteVisitRow[][] = [];
  for (const range of listPageRanges(context)) {
    const days = await readVisitDays(context, range);
    const lastPointTimes = await readLastPointTimes(
      context,
      days.filter(({ visits }) => visits.some(({ end }) => end === null)),
    );
    pages.push(
      days.flatMap(day =>
        buildRows(context, day, lastPointTimes.get(day.attendanceId)),
      ),
    );
  }
  return pages.flat();
}

async function assertRowLimit(context: ReportContext): Promise<void> {
  const entries = context.scope.firestore
    .collection('GeofenceEvent')
    .where('type', '==', 'enter');
  const counts = await Promise.all(
    listReportQueries(context, entries, 'workDate', context.request).map(
      query => query.count().get(),
    ),
  );
  const rowCount = counts.reduce((sum, count) => sum + count.data().count, 0);
  if (rowCount > LIMITS.reportRows) {
    throw new DomainError('reportTooLarge');
  }
}

async function readVisitDays(
  context: ReportContext,
  range: DateRange,
): Promise<VisitDay[]> {
  const collection = context.scope.firestore
    .collection('GeofenceEvent')
    .select(...Object.keys(visitEventSchema.shape))
    .withConverter(createConverter(visitEventSchema));
  const eventsByDay = await readGroups(
    listReportQueries(context, collection, 'workDate', range),
    event => getAttendanceId(event.userId, event.workDate),
  );
  return listDates(range).flatMap(date =>
    context.users.flatMap(user => {
      const attendanceId = getAttendanceId(user.id, date);
      const events = eventsByDay.get(attendanceId);
      const membership = findMembership(user.membershipPeriods, date);
      if (
        events === undefined ||
        !isInRequestedTeam(context.request, membership?.teamId ?? null)
      ) {
        return [];
      }
      const team = membership?.teamName ?? '';
      return {
        attendanceId,
        user,
        date,
        team,
        visits: pairVisitEvents(events),
      };
    }),
  );
}

/** By attendance id. An approved day has its latest points in `deferredInputs`. */
async function readLastPointTimes(
  { scope: { firestore } }: ReportContext,
  days: VisitDay[],
): Promise<Map<string, number | undefined>> {
  if (days.length === 0) {
    return new Map();
  }
  const collection = firestore.collection('Attendance');
  const snapshots = await firestore.getAll(
    ...days.map(day => collection.doc(day.attendanceId)),
    {
      fieldMask: ['inputs.tracked.clockOut', 'deferredInputs.tracked.clockOut'],
    },
  );
  return new Map(
    snapshots.map(snapshot => {
      const record = lastPointsSchema.parse(snapshot.data() ?? {});
      const inputs = record.deferredInputs ?? record.inputs;
      return [snapshot.id, inputs?.tracked.clockOut];
    }),
  );
}

function buildRows(
  { organisation: { timeZone } }: ReportContext,
  { user, date, team, visits }: VisitDay,
  lastPointTime: number | undefined,
): SiteVisitRow[] {
  return visits.map(({ geofenceId, site, start, end }) => {
    const leftAt = Math.max(start, end ?? lastPointTime ?? start);
    return {
      userId: user.id,
      employee: user.name,
      team,
      date,
      geofenceId,
      site,
      arrivedAt: toLocalTime(start, timeZone),
      leftAt: toLocalTime(leftAt, timeZone),
      hasExit: end !== null,
      durationMs: leftAt - start,
    };
  });
}
