import { errors } from './es/errors';
import alerts from './es/alerts.json';
import attendance from './es/attendance.json';
import auth from './es/auth.json';
import common from './es/common.json';
import consent from './es/consent.json';
import format from './es/format.json';
import geofences from './es/geofences.json';
import history from './es/history.json';
import home from './es/home.json';
import liveMap from './es/liveMap.json';
import notifications from './es/notifications.json';
import people from './es/people.json';
import privacy from './es/privacy.json';
import reports from './es/reports.json';
import review from './es/review.json';
import settings from './es/settings.json';
import startup from './es/startup.json';

/** A model-made translation. */
export const spanish = {
  errors,
  alerts,
  attendance,
  auth,
  common,
  consent,
  format,
  geofences,
  history,
  home,
  liveMap,
  notifications,
  people,
  privacy,
  reports,
  review,
  settings,
  startup,
};
