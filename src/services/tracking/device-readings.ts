import type { BatteryReading, Device } from '../device/device';
import type { PermissionReport } from '../device/permission-gateway';

const NO_PERMISSIONS: PermissionReport = {
  foregroundLocation: false,
  backgroundLocation: false,
  preciseLocation: false,
  locationServices: false,
  notifications: false,
  batteryUnrestricted: false,
};

/** A check that fails counts as a denial, so that tracking stops and Stop still works. */
export async function readPermissions({
  permissionGateway,
  crashReporter,
}: Device): Promise<PermissionReport> {
  try {
    return await permissionGateway.getReport();
  } catch (error) {
    crashReporter.recordError(error, 'read permissions');
    return NO_PERMISSIONS;
  }
}

/** Null when the level is unknown. Otherwise `percent` is an integer. */
export async function readBattery({
  batteryReader,
  crashReporter,
}: Device): Promise<BatteryReading | null> {
  try {
    const { percent, isCharging } = await batteryReader.read();
    return percent >= 0
      ? { percent: Math.min(100, Math.round(percent)), isCharging }
      : null;
  } catch (error) {
    crashReporter.recordError(error, 'read battery');
    return null;
  }
}
