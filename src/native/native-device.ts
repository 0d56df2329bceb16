import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { CrashReporter, Device } from '../services/device/device';
import { backgroundScheduler } from './background-scheduler';
import {
  batteryReader,
  createConnectivityMonitor,
  createForegroundMonitor,
} from './device-monitors';
import { fileSharer } from './file-sharer';
import { localeReader } from './locale-reader';
import { createLocationSource } from './location/native-location-source';
import { messageNotifier } from './notifications/message-notifier';
import { trackingNotifier } from './notifications/tracking-notifier';
import { androidPermissionGateway } from './permissions/android-permission-gateway';
import { iosPermissionGateway } from './permissions/ios-permission-gateway';
import { createResumeController } from './resume-controller';
import { hideSplashScreen } from './splash-screen';
import { openEncryptedStore } from './storage/encrypted-store';
import { loadEncryptionKey } from './storage/encryption-key';

/** Rejects when the keychain cannot be read, before anything else has started. */
export async function createNativeDevice(
  crashReporter: CrashReporter,
): Promise<Device> {
  const encryptionKey = await loadEncryptionKey();
  const isAndroid = Platform.OS === 'android';
  return {
    operatingSystem: isAndroid ? 'android' : 'ios',
    locationSource: createLocationSource(),
    trackingNotifier,
    messageNotifier,
    permissionGateway: isAndroid
      ? androidPermissionGateway
      : iosPermissionGateway,
    batteryReader,
    connectivityMonitor: createConnectivityMonitor(),
    foregroundMonitor: createForegroundMonitor(),
    openStore: storeId => openEncryptedStore(storeId, encryptionKey),
    scheduler: backgroundScheduler,
    resumeController: createResumeController(),
    fileSharer,
    clipboardWriter: { setText: text => Clipboard.setString(text) },
    crashReporter,
    localeReader,
    hideSplashScreen,
  };
}
