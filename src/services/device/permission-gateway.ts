export const REQUESTABLE_PERMISSIONS = [
  'foregroundLocation',
  'backgroundLocation',
  'notifications',
] as const;

export type RequestablePermission = (typeof REQUESTABLE_PERMISSIONS)[number];

/** What the operating system currently allows. True is the working value. */
export interface PermissionReport {
  foregroundLocation: boolean;
  backgroundLocation: boolean;
  preciseLocation: boolean;
  locationServices: boolean;
  /** False also when only the tracking notification's channel is blocked. */
  notifications: boolean;
  /** Advisory: tracking runs without it. Always true on iOS. */
  batteryUnrestricted: boolean;
}

export type PermissionName = keyof PermissionReport;

export interface PermissionGateway {
  getReport: () => Promise<PermissionReport>;
  /** Shows the system prompt, and resolves to whether it was granted. */
  request: (permission: RequestablePermission) => Promise<boolean>;
  /** Opens the system settings page nearest to `permission`. */
  openSettings: (permission: PermissionName) => Promise<void>;
}
