import {
  buildConsent,
  buildSettings,
  buildUser,
} from '../../dev/fixtures/document-builders';
import { getConsentStatus } from './consent-status';
import { listWidenedTerms } from './widened-terms';

const user = buildUser();
const settings = buildSettings();
const consent = buildConsent(user, settings);

describe('getConsentStatus', () => {
  test('is given for a consent to the current versions', () => {
    expect(getConsentStatus(consent, settings, user)).toBe('given');
  });

  test('is outdated once the organisation’s version is raised', () => {
    expect(getConsentStatus(consent, { consentVersion: 2 }, user)).toBe(
      'outdated',
    );
  });

  test('is outdated once the person’s own hours have widened', () => {
    expect(getConsentStatus(consent, settings, { hoursVersion: 1 })).toBe(
      'outdated',
    );
  });

  test('is withdrawn after a withdrawal', () => {
    expect(
      getConsentStatus({ ...consent, withdrawnAt: 1 }, settings, user),
    ).toBe('withdrawn');
  });
});

describe('listWidenedTerms', () => {
  test.each([
    [{ workDays: [1, 6] }, 'workDays'],
    [{ workStart: '08:59' }, 'workHours'],
    [{ workEnd: '17:01' }, 'workHours'],
    [{ workStart: '16:00', workEnd: '10:00' }, 'workHours'],
    [{ retentionDays: 61 }, 'retentionDays'],
    [{ intervalSec: 59 }, 'intervalSec'],
    [{ distanceFilterM: 49 }, 'distanceFilterM'],
  ])('%j widens %s', (change, expectedTerm) => {
    expect(
      listWidenedTerms(consent.terms, { ...consent.terms, ...change }),
    ).toEqual([expectedTerm]);
  });

  test.each([
    { workDays: [1, 2] },
    { workStart: '09:01', workEnd: '16:59' },
    { retentionDays: 59 },
    { intervalSec: 61 },
    { distanceFilterM: 51 },
  ])('%j widens nothing', change => {
    expect(
      listWidenedTerms(consent.terms, { ...consent.terms, ...change }),
    ).toEqual([]);
  });
});
