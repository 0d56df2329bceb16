import { getPositionNorth } from '../../../dev/fixtures/point-builders';
import { waitUntil } from '../../../dev/fixtures/wait-until';
import {
  closeTrackingFixtures,
  createTrackingFixture,
  recordPoints,
} from '../../../dev/simulation/tracking-fixture';
import { MINUTE_MS } from '../../../domain/time/durations';

afterEach(closeTrackingFixtures);

test.each([
  ['foreground', true],
  ['background', false],
])(
  'a phone in the %s turns off when a second phone starts',
  async (_title, isForeground) => {
    const fixture = await createTrackingFixture();
    const phone = await fixture.startPhone({ isForeground });
    await phone.tracking.setToggle(true);
    const secondPhone = await fixture.startPhone({
      startTime: fixture.getTime('09:05'),
      isForeground: true,
    });

    await secondPhone.tracking.setToggle(true);
    await secondPhone.waitForUploads();
    await phone.controls.advanceTime(15 * MINUTE_MS);
    await phone.tracking.refresh();

    await waitUntil(() =>
      expect(phone.getSnapshot().state).toEqual({
        kind: 'off',
        reason: 'otherPhone',
      }),
    );
    expect(secondPhone.getSnapshot().state.kind).toBe('tracking');
  },
);

describe('a phone that is replaced while offline', () => {
  /** It records from 09:00 to 09:10. The other phone records one point at 09:05. */
  async function replaceOfflinePhone() {
    const fixture = await createTrackingFixture();
    const phone = await fixture.startPhone({ isOnline: false });
    await phone.tracking.setToggle(true);
    await recordPoints(phone, 41);

    const secondPhone = await fixture.startPhone({
      startTime: fixture.getTime('09:05'),
    });
    await secondPhone.tracking.setToggle(true);
    secondPhone.controls.emitFix({ ...getPositionNorth(9_000), accuracyM: 5 });
    await waitUntil(async () => {
      await secondPhone.tracking.refreshAndSync();
      expect(await fixture.readPoints()).toHaveLength(1);
    });
    return { fixture, phone };
  }

  test('uploads its backlog and leaves the marker to the other phone', async () => {
    const { fixture, phone } = await replaceOfflinePhone();
    const { deviceId, state, position } = (await fixture.readStatus()) ?? {};

    phone.controls.setOnline(true);
    await phone.waitForUploads();

    expect(await fixture.readPoints()).toHaveLength(42);
    expect(await fixture.readStatus()).toMatchObject({
      deviceId,
      state,
      position,
    });
    expect(phone.getSnapshot().sync.rejection).toBeNull();
  });

  test('adds its time and distance up to the start of the other phone', async () => {
    const { fixture, phone } = await replaceOfflinePhone();

    phone.controls.setOnline(true);

    await waitUntil(async () =>
      expect(await fixture.readAttendance()).toMatchObject({
        clockIn: fixture.getTime('09:00'),
        coveredMs: 4.75 * MINUTE_MS,
        distanceKm: expect.closeTo(2.85),
      }),
    );
  });

  test('clears the marker when consent is withdrawn on it', async () => {
    const { fixture, phone } = await replaceOfflinePhone();
    await phone.tracking.withdrawConsent();

    phone.controls.setOnline(true);
    await phone.waitForUploads();

    expect((await fixture.readStatus())?.position).toBeNull();
  });
});
