import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import {
  buildConsentData,
  buildSessionData,
  buildTimeEntryData,
} from '../../dev/fixtures/client-documents';
import {
  createRulesFixture,
  type RulesFixture,
  type RulesMember,
} from '../../dev/fixtures/rules-fixture';
import { consentTermsSchema } from '../../domain/schemas/consent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const NIGHT_HOURS = { workDays: [1, 2], workStart: '22:00', workEnd: '06:00' };
const START = Date.now() - 2 * HOUR_MS;

let fixture: RulesFixture;
let member: RulesMember;

beforeAll(async () => {
  fixture = await createRulesFixture({ teamHours: { night: NIGHT_HOURS } });
  member = await fixture.addMember();
});

afterAll(() => fixture.dispose());

function getTimeAfterStart(minuteCount: number): Date {
  return new Date(START + minuteCount * MINUTE_MS);
}

describe('giving consent', () => {
  function writeConsent(author: RulesMember, consent: { id: string }) {
    return author.database.doc(`Consent/${consent.id}`).set(consent);
  }

  test.each(Object.keys(consentTermsSchema.shape))(
    'is refused when terms.%s differs from the server’s',
    async field => {
      const consent = buildConsentData(member, fixture.settings);
      const changed = { ...consent, terms: { ...consent.terms, [field]: 1 } };

      await assertFails(writeConsent(member, changed));
    },
  );

  test.each(['night', 'teamWithoutHours'])(
    'passes with the hours that apply to team %s',
    async teamId => {
      const author = await fixture.addMember({ teamId });

      await assertSucceeds(
        writeConsent(author, buildConsentData(author, fixture.settings)),
      );
    },
  );

  test('is refused with the organisation’s hours when the team has its own', async () => {
    const author = await fixture.addMember({ teamId: 'night' });
    const consent = buildConsentData(
      { ...author, teamId: null },
      fixture.settings,
    );

    await assertFails(writeConsent(author, consent));
  });

  test('can be retried after a lost response', async () => {
    const consent = buildConsentData(member, fixture.settings);
    await writeConsent(member, consent);

    await assertSucceeds(writeConsent(member, consent));
  });

  test('cannot move the date of an older consent', async () => {
    const { id } = await fixture.addConsent(member, { givenAt: START });

    await assertFails(
      member.database
        .doc(`Consent/${id}`)
        .update({ givenAt: serverTimestamp() }),
    );
  });
});

describe('withdrawing consent', () => {
  async function updateConsent(withdrawnAt: number | null, changes: object) {
    const { id } = await fixture.addConsent(member, {
      withdrawnAt,
      version: 0,
    });
    return member.database.doc(`Consent/${id}`).update(changes);
  }

  test.each([
    ['correct', Date.now()],
    ['in 1970', 0],
    ['three years ahead', Date.now() + 3 * 365 * DAY_MS],
  ])('passes when the phone’s clock is %s', async (_description, time) => {
    await assertSucceeds(updateConsent(null, { withdrawnAt: new Date(time) }));
  });

  test('can be repeated', async () => {
    await assertSucceeds(
      updateConsent(START, { withdrawnAt: new Date(START) }),
    );
  });

  test('cannot be moved later', async () => {
    await assertFails(updateConsent(START, { withdrawnAt: new Date() }));
  });

  test('cannot be undone', async () => {
    await assertFails(updateConsent(START, { withdrawnAt: null }));
  });

  test('cannot change another field', async () => {
    await assertFails(
      updateConsent(null, { withdrawnAt: new Date(), version: 1 }),
    );
  });

  test('is refused for an admin', async () => {
    const admin = await fixture.addMember({ role: 'admin' });
    const { id } = await fixture.addConsent(member);

    await assertFails(
      admin.database.doc(`Consent/${id}`).update({ withdrawnAt: new Date() }),
    );
  });
});

describe('a TrackingSession', () => {
  const END = { endedAt: getTimeAfterStart(30), endReason: 'user' };

  /** Stores a session with `stored`, then writes it again with `next`. */
  async function rewriteSession(stored: object, next: object) {
    const session = buildSessionData(await fixture.addConsent(member), START);
    const reference = member.database.doc(`TrackingSession/${session.id}`);
    await reference.set({ ...session, ...stored });
    return { write: reference.set({ ...session, ...next }) };
  }

  test('can be ended', async () => {
    await assertSucceeds((await rewriteSession({}, END)).write);
  });

  test('can be written again unchanged', async () => {
    await assertSucceeds((await rewriteSession(END, END)).write);
  });

  test('cannot be reopened', async () => {
    await assertFails((await rewriteSession(END, {})).write);
  });

  test('cannot be ended a second time', async () => {
    const laterEnd = { ...END, endedAt: getTimeAfterStart(60) };

    await assertFails((await rewriteSession(END, laterEnd)).write);
  });

  test('cannot change its start', async () => {
    const changes = { ...END, startedAt: getTimeAfterStart(-10) };

    await assertFails((await rewriteSession({}, changes)).write);
  });

  test('is refused when dated three years ahead', async () => {
    const consent = await fixture.addConsent(member);
    const session = buildSessionData(consent, Date.now() + 3 * 365 * DAY_MS);

    await assertFails(
      member.database.doc(`TrackingSession/${session.id}`).set(session),
    );
  });
});

describe('a TimeEntry', () => {
  const CLOCKED_OUT = { endedAt: getTimeAfterStart(30) };
  const BREAK = { kind: 'break', endedAt: getTimeAfterStart(30) };

  /** Stores an entry with `stored`, then writes it again with `next`. Its owner has no consent. */
  async function rewriteEntry(stored: object, next: object) {
    const author = await fixture.addMember();
    const entry = buildTimeEntryData(author, START);
    const reference = author.database.doc(`TimeEntry/${entry.id}`);
    await reference.set({ ...entry, ...stored });
    return { write: reference.set({ ...entry, ...next }) };
  }

  test('can be clocked out', async () => {
    await assertSucceeds((await rewriteEntry({}, CLOCKED_OUT)).write);
  });

  test('can be written again unchanged', async () => {
    await assertSucceeds((await rewriteEntry(CLOCKED_OUT, CLOCKED_OUT)).write);
  });

  test.each([
    ['reopened', null],
    ['shortened', getTimeAfterStart(10)],
    ['lengthened', getTimeAfterStart(60)],
  ])('cannot be %s after clock-out', async (_description, endedAt) => {
    await assertFails((await rewriteEntry(CLOCKED_OUT, { endedAt })).write);
  });

  test('that is a break can end earlier', async () => {
    const shorterBreak = { ...BREAK, endedAt: getTimeAfterStart(0) };

    await assertSucceeds((await rewriteEntry(BREAK, shorterBreak)).write);
  });

  test('that is a break cannot end later', async () => {
    const longerBreak = { ...BREAK, endedAt: getTimeAfterStart(31) };

    await assertFails((await rewriteEntry(BREAK, longerBreak)).write);
  });

  test('that is a break cannot become worked time', async () => {
    await assertFails((await rewriteEntry(BREAK, CLOCKED_OUT)).write);
  });
});
