import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../../domain/time/time-zone';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useProfile } from '../../hooks/use-profile';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import type { OffReason } from '../../services/tracking/tracking-contract';
import { isAtWork } from './work-status';

interface StatusText {
  label: string;
  explanation: string;
}

/** The state's label and its one line of explanation. */
export function useStatusText(): StatusText {
  const { t } = useTranslation('home');
  const { operatingSystem } = useRuntime().device;
  const { timeZone } = useProfile().organisation;
  const snapshot = useTracking();
  const { state, currentShift, stoppedAt, suspension } = snapshot;
  const { formatTime, formatDate } = useFormatters();
  const today = useToday();

  function formatMoment(instant: number): string {
    const date = toLocalDate(instant, timeZone);
    const time = formatTime(instant);
    return date === today
      ? t('status.atTime', { time })
      : t('status.onDate', { date: formatDate(date, 'short'), time });
  }

  function explainOff(reason: OffReason): string {
    if (suspension !== null) {
      return t(`status.suspended.${suspension.reason}`, {
        time: formatTime(suspension.endsAt),
      });
    }
    if (reason !== 'otherPhone' && isAtWork(snapshot)) {
      return t('status.clockedIn');
    }
    return t(`status.offReason.${reason}`);
  }

  switch (state.kind) {
    case 'tracking':
    case 'stationary':
      return {
        label: t(`status.${state.kind}`),
        explanation: currentShift
          ? t(`status.sharingUntil.${state.kind}`, {
              time: formatTime(currentShift.end),
            })
          : t('status.notShared'),
      };
    case 'paused':
      return {
        label: t(`status.paused.${state.reason}`),
        explanation:
          state.resumesAt === null
            ? t('status.notShared')
            : t(`status.resumes.${operatingSystem}`, {
                moment: formatMoment(state.resumesAt),
              }),
      };
    case 'waitingForPermission':
      return {
        label: t('status.waitingForPermission'),
        explanation:
          stoppedAt === null
            ? t('status.notShared')
            : t('status.stopped', { moment: formatMoment(stoppedAt) }),
      };
    case 'off':
      return { label: t('status.off'), explanation: explainOff(state.reason) };
  }
}
