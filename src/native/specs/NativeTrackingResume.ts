import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** While true, a boot, an update or a wake-up runs the refresh task. */
  setToggleOn(isToggleOn: boolean): Promise<void>;
  /** Resolves once the sticky service is in the foreground; rejects when Android refuses. */
  startService(): Promise<void>;
  stopService(): Promise<void>;
  /** `time` is in epoch milliseconds. Replaces the previous wake-up. */
  scheduleWakeUp(time: number): Promise<void>;
  cancelWakeUp(): Promise<void>;
}

/** Android only. Codegen leaves a name that ends in "Android" out of the iOS build. */
export function getTrackingResumeModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('TrackingResumeAndroid');
}
