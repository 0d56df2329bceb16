import { ERROR_MESSAGES as errors } from '../../../domain/errors';
import alerts from './en/alerts.json';
import attendance from './en/attendance.json';
import auth from './en/auth.json';
import common from './en/common.json';
import consent from './en/consent.json';
import format from './en/format.json';
import geofences from './en/geofences.json';
import history from './en/history.json';
import home from './en/home.json';
import liveMap from './en/liveMap.json';
import notifications from './en/notifications.json';
import people from './en/people.json';
import privacy from './en/privacy.json';
import reports from './en/reports.json';
import review from './en/review.json';
import settings from './en/settings.json';
import startup from './en/startup.json';

export const english = {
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
