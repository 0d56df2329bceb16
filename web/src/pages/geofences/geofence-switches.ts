export const GEOFENCE_SWITCHES = [
  'autoClockIn',
  'alertEnter',
  'alertExit',
] as const;
