import { closeConnections } from '../../../dev/emulators/emulator-clients';
import {
  createMembershipFixture,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import {
  DEFAULT_SETTINGS,
  type EditableSettings,
} from '../../../domain/schemas/settings';
import { findRevision } from '../../../domain/time/work-schedule';
import { readLatestRevision, readRevision, readRevisions } from './revisions';
import { requestReconsent, updateSettings } from './update-settings';

const NIGHT_HOURS = { workStart: '22:00', workEnd: '06:00' };

let fixture: MembershipFixture;

beforeEach(async () => {
  fixture = await createMembershipFixture();
});

afterAll(closeConnections);

function saveSettings(changes: Partial<EditableSettings>): Promise<void> {
  return updateSettings(fixture.server, fixture.admin, {
    ...DEFAULT_SETTINGS,
    ...changes,
  });
}

async function readIntervalOn(date: string): Promise<number> {
  return (await readRevision(fixture.scope, date)).intervalSec;
}

test.each([
  { workDays: [1, 2, 3, 4, 5, 6] },
  { workStart: '08:59' },
  { retentionDays: 61 },
  { intervalSec: 59 },
  { distanceFilterM: 49 },
])('collecting more with %p raises consentVersion', async changes => {
  await saveSettings(changes);

  expect(await fixture.readCurrentSettings()).toMatchObject({
    ...changes,
    consentVersion: 2,
  });
});

test('collecting less keeps consentVersion', async () => {
  const changes = { workEnd: '16:00', retentionDays: 7, intervalSec: 600 };

  await saveSettings(changes);

  expect(await fixture.readCurrentSettings()).toMatchObject({
    ...changes,
    consentVersion: 1,
  });
});

test('a request for consent raises consentVersion and stores its terms', async () => {
  await requestReconsent(fixture.server, fixture.admin);

  expect(await readLatestRevision(fixture.scope)).toMatchObject({
    ...DEFAULT_SETTINGS,
    consentVersion: 2,
  });
});

test('a repeated save adds no revision', async () => {
  await saveSettings({ intervalSec: 30 });
  const revision = await readLatestRevision(fixture.scope);

  await saveSettings({ intervalSec: 30 });

  expect(await readLatestRevision(fixture.scope)).toEqual(revision);
});

test('a change applies from its date and leaves earlier dates', async () => {
  await saveSettings({ intervalSec: 120 });

  expect(await readIntervalOn('2024-03-05')).toBe(60);
  expect(await readIntervalOn('2024-03-06')).toBe(120);
});

test('the last of a date’s changes applies to it', async () => {
  await saveSettings({ intervalSec: 120 });
  await saveSettings({ intervalSec: 180 });

  expect(await readIntervalOn('2024-03-06')).toBe(180);
});

test('a change after midnight applies to the night shift in progress', async () => {
  await saveSettings(NIGHT_HOURS);
  fixture.setTime('2024-03-08T02:00:00Z');

  await saveSettings({ ...NIGHT_HOURS, intervalSec: 120 });

  expect(await readIntervalOn('2024-03-06')).toBe(60);
  expect(await readIntervalOn('2024-03-07')).toBe(120);
});

test('a revision is never effective before the previous one', async () => {
  fixture.setTime('2024-03-07T02:00:00Z');
  await saveSettings(NIGHT_HOURS);

  await saveSettings({ ...NIGHT_HOURS, intervalSec: 120 });

  expect(await readIntervalOn('2024-03-06')).toBe(60);
  expect(await readIntervalOn('2024-03-07')).toBe(120);
});

test('a date before the first revision uses the first', async () => {
  await saveSettings({ intervalSec: 120 });

  expect(await readIntervalOn('2019-01-01')).toBe(60);
});

test('the revisions of a range cover each of its dates', async () => {
  await saveSettings({ intervalSec: 120 });

  const revisions = await readRevisions(fixture.scope, {
    startDate: '2019-12-31',
    endDate: '2024-03-06',
  });

  const intervals = ['2019-12-31', '2024-03-05', '2024-03-06'].map(
    date => findRevision(revisions, date)?.intervalSec,
  );
  expect(intervals).toEqual([60, 60, 120]);
});
