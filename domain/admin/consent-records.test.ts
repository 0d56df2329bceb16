import {
  buildConsent,
  buildSettings,
  buildUser,
} from '../../dev/fixtures/document-builders';
import type { Consent } from '../schemas/consent';
import { listConsentRecords } from './consent-records';

const user = buildUser();
const settings = buildSettings({ consentVersion: 2 });

function listStatuses(...overrides: Partial<Consent>[]) {
  const consents = overrides.map(fields =>
    buildConsent(user, settings, fields),
  );
  return listConsentRecords(consents, [user], settings).map(
    ({ status }) => status,
  );
}

test('a later consent replaces an earlier one', () => {
  expect(listStatuses({ givenAt: 20 }, { givenAt: 10, version: 1 })).toEqual([
    'given',
    'replaced',
  ]);
});

test('a withdrawal stays on record after a new consent', () => {
  expect(
    listStatuses({ givenAt: 20 }, { givenAt: 10, withdrawnAt: 15 }),
  ).toEqual(['given', 'withdrawn']);
});

test('the latest consent to earlier terms is outdated', () => {
  expect(listStatuses({ version: 1 })).toEqual(['outdated']);
});
