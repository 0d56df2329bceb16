import type { BatteryReading, Device } from '../device/device';
import type { SessionService } from '../session/session-contract';
import type { Profile } from '../session/session-state';
import type { RequestRunner } from '../sync/request-runner';
import type { SyncGateway } from '../sync/sync-gateway';
import type { DeviceOutputs } from './device-outputs';
import type { NotificationTexts } from './notification-content';
import type { UserStorage } from './user-storage';

/** What the parts of one signed-in employee's engine share. */
export interface EngineContext {
  readonly device: Device;
  readonly outputs: DeviceOutputs;
  readonly texts: NotificationTexts;
  readonly gateway: SyncGateway;
  readonly requests: RequestRunner;
  readonly storage: UserStorage;
  readonly deviceId: string;
  /** Resolves once `profile` is the server's. It must not be awaited inside a queued task. */
  readonly refreshProfile: SessionService['refreshProfile'];
  profile: Profile;
  /** The latest reading; null when the level is unknown. */
  battery: BatteryReading | null;
  /** Until this time, the notification offers the durations of a break. */
  breakMenuEndsAt: number;
  isDisposed: boolean;
}
