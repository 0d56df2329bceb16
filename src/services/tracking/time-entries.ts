// Clocking in and out by hand, breaks and days off. None of them needs consent.
import { DomainError } from '../../../domain/errors';
import type { TimeEntry } from '../../../domain/schemas/tracking';
import type { User } from '../../../domain/schemas/user';
import { addDays } from '../../../domain/time/calendar-date';
import { MINUTE_MS } from '../../../domain/time/durations';
import type { Shift } from '../../../domain/time/shift';
import type { SchedulePosition } from './schedule-position';
import type { BreakDurationMin } from './tracking-contract';
import type { UserStorage } from './user-storage';

export interface TimeEntryContext extends SchedulePosition {
  storage: UserStorage;
  user: User;
  now: number;
  createId: () => string;
}

export function listTimeEntries(
  { state }: UserStorage,
  workDate: string,
): TimeEntry[] {
  return state.get().timeEntries.filter(entry => entry.workDate === workDate);
}

function requireShift(shift: Shift | null): Shift {
  if (shift === null) {
    throw new DomainError('outsideShift');
  }
  return shift;
}

/** Earlier dates leave the stored state. The outbox keeps what is unsent. */
function saveEntry({ state, outbox }: UserStorage, entry: TimeEntry): void {
  const firstKeptDate = addDays(entry.workDate, -1);
  const otherEntries = state
    .get()
    .timeEntries.filter(
      ({ id, workDate }) => id !== entry.id && workDate >= firstKeptDate,
    );
  outbox.put({ collection: 'TimeEntry', document: entry });
  state.update({
    timeEntries: [...otherEntries, entry].sort(
      (first, second) => first.startedAt - second.startedAt,
    ),
  });
}

function startEntry(
  { storage, user, now, workDate, createId }: TimeEntryContext,
  kind: TimeEntry['kind'],
  endedAt: number | null,
): void {
  saveEntry(storage, {
    id: `${user.id}_${createId()}`,
    orgId: user.orgId,
    userId: user.id,
    kind,
    workDate,
    startedAt: now,
    endedAt,
  });
}

/** A manual entry runs until it has an end, and a break until its planned end. */
function listRunningEntries(
  { storage, workDate, now }: TimeEntryContext,
  kind: TimeEntry['kind'],
): TimeEntry[] {
  return listTimeEntries(storage, workDate)
    .filter(entry => entry.kind === kind)
    .filter(
      ({ endedAt }) => endedAt === null || (kind === 'break' && now < endedAt),
    );
}

function endEntries(context: TimeEntryContext, kind: TimeEntry['kind']): void {
  for (const entry of listRunningEntries(context, kind)) {
    const endedAt = Math.max(context.now, entry.startedAt);
    saveEntry(context.storage, { ...entry, endedAt });
  }
}

export function clockIn(context: TimeEntryContext): void {
  requireShift(context.currentShift);
  if (listRunningEntries(context, 'manual').length === 0) {
    startEntry(context, 'manual', null);
  }
}

export function clockOut(context: TimeEntryContext): void {
  endEntries(context, 'manual');
}

export function endSuspension(context: TimeEntryContext): void {
  endEntries(context, 'break');
  context.storage.state.update({ suspension: null });
}

export function startBreak(
  context: TimeEntryContext,
  durationMin: BreakDurationMin,
): void {
  const shift = requireShift(context.currentShift);
  const endsAt = Math.min(context.now + durationMin * MINUTE_MS, shift.end);
  endEntries(context, 'break');
  startEntry(context, 'break', endsAt);
  context.storage.state.update({ suspension: { reason: 'break', endsAt } });
}

/** Ends the work day: it clocks out too, and writes no entry of its own. */
export function startDayOff(context: TimeEntryContext): void {
  const { currentShift, nextShift, workDate } = context;
  const upcomingShift = nextShift?.workDate === workDate ? nextShift : null;
  const { end } = requireShift(currentShift ?? upcomingShift);
  endEntries(context, 'break');
  endEntries(context, 'manual');
  context.storage.state.update({
    suspension: { reason: 'dayOff', endsAt: end },
  });
}
