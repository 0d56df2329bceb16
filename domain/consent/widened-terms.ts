import type { ConsentTerms } from '../schemas/consent';
import type { WorkHours } from '../schemas/settings';

export type WidenedTerm =
  | 'workDays'
  | 'workHours'
  | 'retentionDays'
  | 'intervalSec'
  | 'distanceFilterM';

const DAY_MIN = 24 * 60;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes from the work date's midnight; `end` passes one day for a night shift. */
function toMinuteSpan({ workStart, workEnd }: WorkHours) {
  const start = toMinuteOfDay(workStart);
  const end = toMinuteOfDay(workEnd);
  return { start, end: end <= start ? end + DAY_MIN : end };
}

/** The ways in which `next` collects more than `agreed`. Any of them needs a new consent. */
export function listWidenedTerms(
  agreed: ConsentTerms,
  next: ConsentTerms,
): WidenedTerm[] {
  const agreedSpan = toMinuteSpan(agreed);
  const nextSpan = toMinuteSpan(next);
  const checks: [WidenedTerm, boolean][] = [
    ['workDays', next.workDays.some(day => !agreed.workDays.includes(day))],
    [
      'workHours',
      nextSpan.start < agreedSpan.start || nextSpan.end > agreedSpan.end,
    ],
    ['retentionDays', next.retentionDays > agreed.retentionDays],
    ['intervalSec', next.intervalSec < agreed.intervalSec],
    ['distanceFilterM', next.distanceFilterM < agreed.distanceFilterM],
  ];
  return checks.filter(([, isWidened]) => isWidened).map(([term]) => term);
}
