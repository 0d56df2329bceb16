import { buildSettings } from '../../dev/fixtures/document-builders';
import { getTeamHours } from '../time/work-schedule';
import {
  doHoursNeedConsent,
  getBatteryUse,
  getSettingsEffects,
} from './settings-effects';

const mornings = {
  workDays: [1, 2, 3, 4, 5],
  workStart: '09:00',
  workEnd: '13:00',
};
const settings = buildSettings({ teamHours: { partTime: mornings } });

test('longer retention needs consent and deletes nothing', () => {
  expect(
    getSettingsEffects(settings, { ...settings, retentionDays: 61 }),
  ).toEqual({ widenedTerms: ['retentionDays'], isRetentionShortened: false });
});

test('shorter retention deletes routes and needs no consent', () => {
  expect(
    getSettingsEffects(settings, { ...settings, retentionDays: 59 }),
  ).toEqual({ widenedTerms: [], isRetentionShortened: true });
});

test('a move to shorter hours needs no consent', () => {
  expect(doHoursNeedConsent(settings, null, mornings)).toBe(false);
});

test('a return from shorter hours to the organisation’s needs consent', () => {
  expect(
    doHoursNeedConsent(settings, 'partTime', getTeamHours(settings, null)),
  ).toBe(true);
});

test('battery use falls as the interval grows', () => {
  expect([50, 60, 180, 190].map(getBatteryUse)).toEqual([
    'high',
    'balanced',
    'balanced',
    'low',
  ]);
});
