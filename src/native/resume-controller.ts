import notifee, { TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { SECOND_MS } from '../../domain/time/durations';
import type { ResumeController } from '../services/device/scheduler';
import {
  buildNotification,
  MESSAGE_CHANNEL_ID,
} from './notifications/notification-content';
import { getSignificantChangeModule } from './specs/NativeSignificantChange';
import { getTrackingResumeModule } from './specs/NativeTrackingResume';

const REMINDER_ID = 'resume-reminder';

/** Notifee rejects a trigger in the past, and iOS rounds one down to the second. */
const MIN_REMINDER_DELAY_MS = 2 * SECOND_MS;

export function createResumeController(): ResumeController {
  return Platform.OS === 'android'
    ? createAndroidResumeController()
    : createIosResumeController();
}

function createAndroidResumeController(): ResumeController {
  const resumeModule = getTrackingResumeModule();
  return {
    setResumePolicy: ({ isToggleOn }) => resumeModule.setToggleOn(isToggleOn),
    scheduleWakeUp: time => resumeModule.scheduleWakeUp(time),
    cancelWakeUp: () => resumeModule.cancelWakeUp(),
  };
}

function createIosResumeController(): ResumeController {
  const significantChangeModule = getSignificantChangeModule();
  return {
    setResumePolicy: ({ isRecording }) =>
      significantChangeModule.setMonitoring(isRecording),
    async scheduleWakeUp(time, reminder) {
      await notifee.createTriggerNotification(
        {
          ...buildNotification(REMINDER_ID, MESSAGE_CHANNEL_ID, reminder),
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(time, Date.now() + MIN_REMINDER_DELAY_MS),
        },
      );
    },
    cancelWakeUp: () => notifee.cancelNotification(REMINDER_ID),
  };
}
