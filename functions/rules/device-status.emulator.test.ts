import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildStatusData } from '../../dev/fixtures/client-documents';
import {
  createRulesFixture,
  type RulesFixture,
} from '../../dev/fixtures/rules-fixture';
import { HOUR_MS } from '../../domain/time/durations';

const EARLIER = Date.now() - 2 * HOUR_MS;

let fixture: RulesFixture;

beforeAll(async () => {
  fixture = await createRulesFixture();
});

afterAll(() => fixture.dispose());

/** Stores the status of `phone1`, whose session began at `sessionStart`. */
async function storeStatus(sessionStart = EARLIER) {
  const member = await fixture.addMember();
  const consent = await fixture.addConsent(member);
  const reference = member.database.doc(`DeviceStatus/${member.id}`);
  await reference.set(buildStatusData(consent, sessionStart));
  const buildOtherStatus = (time: number) => ({
    ...buildStatusData(consent, time),
    deviceId: 'phone2',
  });
  return { consent, reference, buildOtherStatus };
}

test('a phone whose clock was set back replaces its own status', async () => {
  const { consent, reference } = await storeStatus();

  await assertSucceeds(reference.set(buildStatusData(consent, EARLIER - 1)));
});

describe('another phone', () => {
  test('with a session that is not earlier replaces the status', async () => {
    const { reference, buildOtherStatus } = await storeStatus();

    await assertSucceeds(reference.set(buildOtherStatus(EARLIER)));
  });

  test('with an earlier session cannot replace it', async () => {
    const { reference, buildOtherStatus } = await storeStatus();

    await assertFails(reference.set(buildOtherStatus(EARLIER - 1)));
  });

  test('without a session cannot replace it', async () => {
    const { reference, buildOtherStatus } = await storeStatus();
    const status = { ...buildOtherStatus(EARLIER), sessionStartedAt: null };

    await assertFails(reference.set(status));
  });

  test('can start the processing of its points', async () => {
    const { reference, buildOtherStatus } = await storeStatus();
    const { workDate, sentAt, updatedAt } = buildOtherStatus(EARLIER - 1);

    await assertSucceeds(reference.update({ workDate, sentAt, updatedAt }));
  });

  test('replaces a session that is dated in the future', async () => {
    const { reference, buildOtherStatus } = await storeStatus(
      Date.now() + HOUR_MS,
    );

    await assertSucceeds(reference.set(buildOtherStatus(EARLIER)));
  });

  test('clears a position whose consent is withdrawn', async () => {
    const { consent, reference, buildOtherStatus } = await storeStatus();
    await fixture.storeDocument(`Consent/${consent.id}`, {
      withdrawnAt: new Date(),
    });

    await assertSucceeds(
      reference.set({ ...buildOtherStatus(EARLIER - 1), position: null }),
    );
  });
});
