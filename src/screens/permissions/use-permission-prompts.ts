import { useState } from 'react';
import { useToastAction } from '../../hooks/use-toast';
import { useRuntime } from '../../hooks/use-runtime';
import { REQUESTABLE_PERMISSIONS } from '../../services/device/permission-gateway';

interface PermissionPrompts {
  showPrompts: () => void;
  isPrompting: boolean;
  hasPrompted: boolean;
}

/** Shows the system prompts in order, and stops at the first refusal. */
export function usePermissionPrompts(): PermissionPrompts {
  const { device, tracking } = useRuntime();
  const [hasPrompted, setHasPrompted] = useState(false);

  async function requestPermissions(): Promise<void> {
    const report = await device.permissionGateway.getReport();
    for (const permission of REQUESTABLE_PERMISSIONS.filter(
      name => !report[name],
    )) {
      const isGranted = await device.permissionGateway.request(permission);
      await tracking.refresh();
      if (!isGranted) {
        return;
      }
    }
  }

  const { run, isPending } = useToastAction(() =>
    requestPermissions().finally(() => setHasPrompted(true)),
  );
  return { showPrompts: run, isPrompting: isPending, hasPrompted };
}
