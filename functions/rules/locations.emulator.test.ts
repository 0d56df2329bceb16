import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildPointData,
  buildStatusData,
} from '../../dev/fixtures/client-documents';
import {
  createRulesFixture,
  type RulesFixture,
  type RulesMember,
} from '../../dev/fixtures/rules-fixture';
import { LIMITS } from '../../domain/limits';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/durations';

const EARLIER = Date.now() - 2 * HOUR_MS;

let fixture: RulesFixture;
let member: RulesMember;

beforeAll(async () => {
  fixture = await createRulesFixture();
  member = await fixture.addMember();
});

afterAll(() => fixture.dispose());

function getPointReference(author: RulesMember, pointId: string) {
  return author.database.doc(`User/${author.id}/LocationPoint/${pointId}`);
}

function writePoint(author: RulesMember, point: { id: string }) {
  return getPointReference(author, point.id).set(point);
}

function writeStatus(author: RulesMember, status: object) {
  return author.database.doc(`DeviceStatus/${author.id}`).set(status);
}

describe('a point', () => {
  test('passes 5 minutes before its consent was given', async () => {
    const consent = await fixture.addConsent(member, { givenAt: EARLIER });

    await assertSucceeds(
      writePoint(member, buildPointData(consent, EARLIER - 5 * MINUTE_MS)),
    );
  });

  test('is refused over 5 minutes before its consent was given', async () => {
    const consent = await fixture.addConsent(member, { givenAt: EARLIER });

    await assertFails(
      writePoint(member, buildPointData(consent, EARLIER - 5 * MINUTE_MS - 1)),
    );
  });

  test('from before a withdrawal passes after it', async () => {
    const consent = await fixture.addConsent(member, { withdrawnAt: EARLIER });

    await assertSucceeds(
      writePoint(member, buildPointData(consent, EARLIER - 1)),
    );
  });

  test('from after a withdrawal is refused', async () => {
    const consent = await fixture.addConsent(member, { withdrawnAt: EARLIER });

    await assertFails(writePoint(member, buildPointData(consent, EARLIER + 1)));
  });

  test('cannot use a colleague’s consent', async () => {
    const consent = await fixture.addConsent(await fixture.addMember());

    await assertFails(
      writePoint(member, buildPointData({ ...consent, userId: member.id })),
    );
  });

  test('passes with a clock 23 hours ahead', async () => {
    const consent = await fixture.addConsent(member);

    await assertSucceeds(
      writePoint(member, buildPointData(consent, Date.now() + 23 * HOUR_MS)),
    );
  });

  test('is refused with a clock 25 hours ahead', async () => {
    const consent = await fixture.addConsent(member);

    await assertFails(
      writePoint(member, buildPointData(consent, Date.now() + 25 * HOUR_MS)),
    );
  });

  test.each([
    ['starts at midnight in UTC+14', '2024-03-03T10:00:00Z'],
    ['ends two midnights later in UTC-12', '2024-03-06T11:58:00Z'],
  ])('passes in a shift that %s', async (_description, ts) => {
    const consent = await fixture.addConsent(member);
    const point = {
      ...buildPointData(consent, Date.parse(ts)),
      workDate: '2024-03-04',
    };

    await assertSucceeds(writePoint(member, point));
  });

  test('passes with unknown speed and battery', async () => {
    const consent = await fixture.addConsent(member);
    const point = { ...buildPointData(consent), speedMps: null, battery: null };

    await assertSucceeds(writePoint(member, point));
  });

  test('can be written again unchanged', async () => {
    const point = buildPointData(await fixture.addConsent(member));
    await writePoint(member, point);

    await assertSucceeds(writePoint(member, point));
  });

  test('cannot be changed once stored', async () => {
    const point = buildPointData(await fixture.addConsent(member));
    await writePoint(member, point);

    await assertFails(getPointReference(member, point.id).update({ lat: 1 }));
  });
});

test('a full batch of points passes with its DeviceStatus', async () => {
  const consent = await fixture.addConsent(member);
  const batch = member.database.batch();
  for (let index = 0; index < LIMITS.pointsPerBatch; index += 1) {
    const point = buildPointData(consent, EARLIER + index);
    batch.set(getPointReference(member, point.id), point);
  }
  batch.set(
    member.database.doc(`DeviceStatus/${member.id}`),
    buildStatusData(consent),
  );

  await assertSucceeds(batch.commit());
});

describe('a DeviceStatus', () => {
  test('with a position is refused after a withdrawal, even from before it', async () => {
    const consent = await fixture.addConsent(member, { withdrawnAt: EARLIER });

    await assertFails(
      writeStatus(member, buildStatusData(consent, EARLIER - 1)),
    );
  });

  test('without a position passes after a withdrawal', async () => {
    const consent = await fixture.addConsent(member, { withdrawnAt: EARLIER });
    const status = {
      ...buildStatusData(consent),
      position: null,
      consentId: null,
    };

    await assertSucceeds(writeStatus(member, status));
  });
});

describe('after an erasure', () => {
  async function addErasedMember() {
    const author = await fixture.addMember({ erasedBefore: EARLIER });
    return { author, consent: await fixture.addConsent(author) };
  }

  test('a late upload of an erased point is refused', async () => {
    const { author, consent } = await addErasedMember();

    await assertFails(writePoint(author, buildPointData(consent, EARLIER)));
  });

  test('an erased position is refused in DeviceStatus', async () => {
    const { author, consent } = await addErasedMember();

    await assertFails(writeStatus(author, buildStatusData(consent, EARLIER)));
  });

  test('a later point passes', async () => {
    const { author, consent } = await addErasedMember();

    await assertSucceeds(
      writePoint(author, buildPointData(consent, EARLIER + 1)),
    );
  });
});
