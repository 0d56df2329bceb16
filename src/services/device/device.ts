import type { TextFile } from '../../../domain/text-file';
import type { Observable } from '../observable';
import type { OpenKeyValueStore } from './key-value-store';
import type { LocationSource } from './location-source';
import type { MessageNotifier, TrackingNotifier } from './notifiers';
import type { PermissionGateway } from './permission-gateway';
import type { ResumeController, Scheduler } from './scheduler';

export interface BatteryReading {
  /** 0 to 100; negative when unknown. */
  percent: number;
  isCharging: boolean;
}

export interface BatteryReader {
  read: () => Promise<BatteryReading>;
}

/** True while the phone has a network. The server may still be unreachable. */
export type ConnectivityMonitor = Observable<boolean>;

/** True while the app is in the foreground. */
export type ForegroundMonitor = Observable<boolean>;

/** The system share sheet. Both calls resolve when the person cancels too. */
export interface FileSharer {
  shareFiles: (files: TextFile[]) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface ClipboardWriter {
  setText: (text: string) => void;
}

/** `context` is a constant that names the operation. It holds no personal data. */
export interface CrashReporter {
  recordError: (error: unknown, context: string) => void;
}

export interface LocaleReader {
  /** BCP 47 tags in the person's order of preference. */
  getLanguageTags: () => string[];
  /** IANA time zone name. */
  getTimeZone: () => string;
}

/** Every capability of the phone that the app uses. The entry point hands it in. */
export interface Device {
  operatingSystem: 'android' | 'ios';
  locationSource: LocationSource;
  trackingNotifier: TrackingNotifier;
  messageNotifier: MessageNotifier;
  permissionGateway: PermissionGateway;
  batteryReader: BatteryReader;
  connectivityMonitor: ConnectivityMonitor;
  foregroundMonitor: ForegroundMonitor;
  openStore: OpenKeyValueStore;
  scheduler: Scheduler;
  resumeController: ResumeController;
  fileSharer: FileSharer;
  clipboardWriter: ClipboardWriter;
  crashReporter: CrashReporter;
  localeReader: LocaleReader;
  hideSplashScreen: () => Promise<void>;
}
