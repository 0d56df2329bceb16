import type { Device } from '../../src/services/device/device';
import type {
  PermissionGateway,
  PermissionReport,
  RequestablePermission,
} from '../../src/services/device/permission-gateway';
import type { DeviceStateStore, PermissionAnswers } from './device-state';

/** What the native gateways report for `granted`, the switches in the system settings. */
function toReport(
  granted: PermissionReport,
  operatingSystem: Device['operatingSystem'],
): PermissionReport {
  const { foregroundLocation } = granted;
  return {
    ...granted,
    backgroundLocation: foregroundLocation && granted.backgroundLocation,
    preciseLocation: foregroundLocation && granted.preciseLocation,
    batteryUnrestricted:
      operatingSystem === 'ios' || granted.batteryUnrestricted,
  };
}

export function createStandInPermissions(
  state: DeviceStateStore,
  operatingSystem: Device['operatingSystem'],
) {
  const getReport = () =>
    toReport(state.getValue().permissions, operatingSystem);
  let resolvePrompt: ((isGranted: boolean) => void) | undefined;

  function setPermissions(changes: Partial<PermissionReport>): void {
    state.update({
      permissions: { ...state.getValue().permissions, ...changes },
    });
  }

  async function getAnswer(
    permission: RequestablePermission,
  ): Promise<boolean> {
    const answer = state.getValue().permissionAnswers[permission];
    if (answer !== 'prompt') {
      return answer === 'grant';
    }
    return new Promise(resolve => {
      resolvePrompt = resolve;
      state.update({ permissionPrompt: permission });
    });
  }

  const permissionGateway: PermissionGateway = {
    getReport: () => Promise.resolve(getReport()),
    async request(permission) {
      const { permissions, requestedPermissions } = state.getValue();
      state.update({
        requestedPermissions: [...requestedPermissions, permission],
      });
      const isGranted =
        permissions[permission] || (await getAnswer(permission));
      setPermissions({ [permission]: isGranted });
      return getReport()[permission];
    },
    openSettings(permission) {
      state.update({
        openedSettings: [...state.getValue().openedSettings, permission],
      });
      return Promise.resolve();
    },
  };

  return {
    permissionGateway,
    controls: {
      /** As in the system settings, the app is not told. */
      setPermissions,
      setPermissionAnswers: (changes: Partial<PermissionAnswers>) =>
        state.update({
          permissionAnswers: {
            ...state.getValue().permissionAnswers,
            ...changes,
          },
        }),
      answerPrompt: (isGranted: boolean) => {
        state.update({ permissionPrompt: null });
        resolvePrompt?.(isGranted);
      },
    },
  };
}
