import type { i18n } from 'i18next';
import { languageSchema } from '../../../domain/schemas/primitives';
import { toLocalDate } from '../../../domain/time/time-zone';
import { createFormatters } from '../../i18n/formatters';
import type {
  NotificationAction,
  NotificationContent,
  TrackingNotification,
} from '../device/notifiers';
import type { TrackingDecision } from './decide-tracking';
import {
  BREAK_DURATIONS_MIN,
  type BreakDurationMin,
  type OffReason,
} from './tracking-contract';

export type NotificationActionId =
  'stop' | 'chooseBreak' | 'dayOff' | 'resume' | `break${BreakDurationMin}`;

/** Why sharing stopped without the person asking for it. */
export type StopCause = Exclude<OffReason, 'user'> | 'signedOut';

export type NotificationTexts = ReturnType<typeof createNotificationTexts>;

export function createNotificationTexts(i18nInstance: i18n) {
  const t = i18nInstance.getFixedT(null, 'notifications');

  function buildAction(
    id: 'stop' | 'chooseBreak' | 'dayOff' | 'resume',
  ): NotificationAction {
    return { id, label: t(`actions.${id}`) };
  }

  function getFormatters({ profile }: TrackingDecision) {
    return createFormatters({
      t: i18nInstance.getFixedT(null, 'format'),
      language: languageSchema.parse(i18nInstance.language),
      timeZone: profile.organisation.timeZone,
      distanceUnit: profile.settings.distanceUnit,
    });
  }

  function describeResumption(
    decision: TrackingDecision,
    resumesAt: number | null,
  ): string {
    if (resumesAt === null) {
      return t('paused.noShift');
    }
    const { timeZone } = decision.profile.organisation;
    const { formatTime, formatDateOf } = getFormatters(decision);
    const time = formatTime(resumesAt);
    return toLocalDate(resumesAt, timeZone) ===
      toLocalDate(decision.now, timeZone)
      ? t('paused.untilTime', { time })
      : t('paused.untilDate', { time, date: formatDateOf(resumesAt, 'short') });
  }

  /** Android allows three actions, so the durations of a break replace the others. */
  function buildSharingNotification(
    decision: TrackingDecision,
    isChoosingBreak: boolean,
  ): TrackingNotification {
    const title = t('sharing.title');
    if (isChoosingBreak) {
      const actions = BREAK_DURATIONS_MIN.map(minutes => ({
        id: `break${minutes}`,
        label: t('actions.breakMinutes', { minutes }),
      }));
      return { title, body: t('sharing.chooseBreak'), actions };
    }
    const organisation = decision.profile.organisation.name;
    return {
      title,
      body: t('sharing.body', { organisation }),
      actions: (['stop', 'chooseBreak', 'dayOff'] as const).map(buildAction),
    };
  }

  /** Null when the persistent notification, and with it Android's service, must end. */
  function buildTrackingNotification(
    decision: TrackingDecision,
    isChoosingBreak: boolean,
  ): TrackingNotification | null {
    const { state, blocker, suspension } = decision;
    switch (state.kind) {
      case 'off':
        return null;
      case 'waitingForPermission':
        // The service stays, so that sharing resumes when location is back on.
        return blocker === 'locationServices' &&
          decision.permissions.notifications &&
          decision.canShowNotification
          ? {
              title: t('locationOff.title'),
              body: t('locationOff.body'),
              actions: [buildAction('stop')],
            }
          : null;
      case 'paused':
        return {
          title: t(`paused.titles.${state.reason}`),
          body: describeResumption(decision, state.resumesAt),
          actions: [
            buildAction('stop'),
            ...(suspension === null ? [] : [buildAction('resume')]),
          ],
        };
      default:
        return buildSharingNotification(decision, isChoosingBreak);
    }
  }

  return {
    buildTrackingNotification,

    buildReminder: (): NotificationContent => ({
      title: t('reminder.title'),
      body: t('reminder.body'),
    }),

    buildStoppedMessage: (cause: StopCause): NotificationContent => ({
      title: t('stopped.title'),
      body: t(`stopped.causes.${cause}`),
    }),

    buildUnsentMessage: (pointCount: number): NotificationContent => ({
      title:
        pointCount > 0
          ? t('unsent.points', { count: pointCount })
          : t('unsent.records'),
      body: t('unsent.body'),
    }),
  };
}
