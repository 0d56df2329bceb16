import { HOUR_MS } from '../../domain/time/durations';
import { installNotificationModules } from './test-support/notification-modules';

const REMINDER = { title: 'Your shift has started', body: 'Tap to resume.' };
const PAUSED_POLICY = { isToggleOn: true, isRecording: false };

function setUpController(operatingSystem: 'android' | 'ios') {
  return {
    ...installNotificationModules(operatingSystem),
    controller: jest
      .requireActual('./resume-controller')
      .createResumeController(),
  };
}

test('Android resumes after a reboot while paused', async () => {
  const { controller, trackingResume } = setUpController('android');

  await controller.setResumePolicy(PAUSED_POLICY);

  expect(trackingResume.setToggleOn).toHaveBeenCalledWith(true);
});

test('an Android wake-up shows no reminder', async () => {
  const { controller, trackingResume, notifee } = setUpController('android');

  await controller.scheduleWakeUp(HOUR_MS, REMINDER);

  expect(trackingResume.scheduleWakeUp).toHaveBeenCalledWith(HOUR_MS);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('iOS monitors no location change while paused', async () => {
  const { controller, significantChange } = setUpController('ios');

  await controller.setResumePolicy(PAUSED_POLICY);

  expect(significantChange.setMonitoring).toHaveBeenCalledWith(false);
});

test('an iOS wake-up is a reminder at that time', async () => {
  const { controller, notifee } = setUpController('ios');
  const time = Date.now() + HOUR_MS;

  await controller.scheduleWakeUp(time, REMINDER);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(REMINDER),
    expect.objectContaining({ timestamp: time }),
  );
});

test('an iOS wake-up whose time has passed is still scheduled', async () => {
  const { controller, notifee } = setUpController('ios');

  await controller.scheduleWakeUp(Date.now() - HOUR_MS, REMINDER);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('cancelWakeUp removes the iOS reminder', async () => {
  const { controller, notifee } = setUpController('ios');
  await controller.scheduleWakeUp(Date.now() + HOUR_MS, REMINDER);

  await controller.cancelWakeUp();

  expect(notifee.cancelNotification).toHaveBeenCalledWith(
    notifee.createTriggerNotification.mock.lastCall[0].id,
  );
});
