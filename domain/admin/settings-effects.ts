// What a change will cause, so that a form can say so before it is saved.
import { getCurrentTerms } from '../consent/consent-status';
import { listWidenedTerms, type WidenedTerm } from '../consent/widened-terms';
import type { ConsentTerms } from '../schemas/consent';
import type { Settings, WorkHours } from '../schemas/settings';

interface SettingsEffects {
  /** With any of these, every employee is asked for consent again. */
  widenedTerms: WidenedTerm[];
  /** The next nightly job deletes routes that the saved retention would keep. */
  isRetentionShortened: boolean;
}

export function getSettingsEffects(
  saved: ConsentTerms,
  next: ConsentTerms,
): SettingsEffects {
  return {
    widenedTerms: listWidenedTerms(saved, next),
    isRetentionShortened: next.retentionDays < saved.retentionDays,
  };
}

/** Whether a member of `teamId` is asked for consent again when `hours` apply to them. */
export function doHoursNeedConsent(
  settings: Settings,
  teamId: string | null,
  hours: WorkHours,
): boolean {
  const terms = getCurrentTerms(settings, { teamId });
  return listWidenedTerms(terms, { ...terms, ...hours }).length > 0;
}

type BatteryUse = 'high' | 'balanced' | 'low';

const BALANCED_INTERVAL_SEC = { min: 60, max: 180 };

/** The interval alone sets how often a moving phone reads its GPS and uploads. */
export function getBatteryUse(intervalSec: number): BatteryUse {
  if (intervalSec < BALANCED_INTERVAL_SEC.min) {
    return 'high';
  }
  return intervalSec > BALANCED_INTERVAL_SEC.max ? 'low' : 'balanced';
}
