import type { User } from '../../domain/schemas/user';
import { findShiftAt } from '../../domain/time/shift';
import { createShiftLookup } from '../../domain/time/work-schedule';
import { useNow, useToday } from './use-now';
import { useProfile } from './use-profile';

/** The date of `user`'s running shift, which is yesterday after a night shift's midnight, or else today. */
export function useWorkDate(user: User): string {
  const { organisation, settings } = useProfile();
  const getShift = createShiftLookup({ organisation, user, settings });
  const currentShift = findShiftAt(useNow(), organisation.timeZone, getShift);
  const today = useToday();
  return currentShift?.workDate ?? today;
}
