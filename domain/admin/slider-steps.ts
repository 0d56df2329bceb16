export const SETTING_SLIDER_STEPS = {
  intervalSec: 10,
  distanceFilterM: 5,
  stationaryMin: 1,
  retentionDays: 1,
};

export type SliderSetting = keyof typeof SETTING_SLIDER_STEPS;

export const GEOFENCE_RADIUS_STEP_M = 10;
