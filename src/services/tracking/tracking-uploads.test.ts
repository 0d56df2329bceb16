import {
  getPositionNorth,
  parseTime,
} from '../../../dev/fixtures/point-builders';
import {
  startPhone,
  startTrackingPhone,
  type SimulatedPhone,
} from '../../../dev/simulation/simulated-phone';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';

const THREE_YEARS_MS = 156 * 7 * DAY_MS;

/** The moving phone keeps a point every 15 s. */
function drive(phone: SimulatedPhone, durationMs: number) {
  phone.controls.followPath([getPositionNorth(0), getPositionNorth(1e6)], 10);
  return phone.controls.advanceTime(durationMs);
}

function listBatches({ link }: SimulatedPhone) {
  return link.requests.filter(request => request.pointCount > 0);
}

function listBatchDelaysSec(phone: SimulatedPhone): number[] {
  const times = listBatches(phone).map(request => request.time);
  return times.slice(1).map((time, index) => (time - times[index]) / SECOND_MS);
}

describe('timing', () => {
  test('points upload once per intervalSec', async () => {
    const phone = await startTrackingPhone();

    await drive(phone, 3 * MINUTE_MS);

    expect(listBatchDelaysSec(phone)).toEqual([60, 60, 60]);
  });

  test('a fix starts an upload whose timer is late', async () => {
    const phone = await startTrackingPhone();
    phone.controls.setTimersSuspended(true);

    await drive(phone, MINUTE_MS);

    expect(phone.server.listPoints()).toHaveLength(5);
  });

  test('a backlog uploads at once, oldest first, in batches of 500', async () => {
    const phone = await startTrackingPhone({
      isOnline: false,
      isForeground: false,
    });
    await drive(phone, 1_099 * 15 * SECOND_MS);

    await phone.setOnline(true);

    const times = phone.server.listPoints().map(point => point.ts);
    expect(listBatches(phone).map(batch => batch.pointCount)).toEqual([
      500, 500, 100,
    ]);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });

  test('no request is made while the phone has no network', async () => {
    const phone = await startTrackingPhone({ isOnline: false });

    await drive(phone, 20 * MINUTE_MS);

    expect(phone.link.requests).toEqual([]);
  });
});

describe('failures', () => {
  async function failFirstPoint(
    fault: 'unreachable' | 'hung' | 'responseLost',
  ) {
    const phone = await startTrackingPhone();
    phone.link.setFault(fault);
    await phone.emitFixAt('09:00');
    return phone;
  }

  test('three failed uploads wait 5, 10 and 20 s, and the point is stored once', async () => {
    const phone = await failFirstPoint('unreachable');

    await phone.advanceTo('09:00:20');
    phone.link.setFault('none');
    await phone.advanceTo('09:10');

    expect(listBatchDelaysSec(phone)).toEqual([5, 10, 20]);
    expect(phone.server.listPoints()).toHaveLength(1);
  });

  test('the delay stops doubling at 5 minutes', async () => {
    const phone = await failFirstPoint('unreachable');

    await phone.advanceTo('09:16');

    expect(listBatchDelaysSec(phone).slice(-3)).toEqual([160, 300, 300]);
  });

  test('a reconnection uploads at once and resets the delay', async () => {
    const phone = await failFirstPoint('unreachable');
    await phone.advanceTo('09:00:40');

    await phone.setOnline(false);
    await phone.setOnline(true);
    await phone.advanceTo('09:00:45');

    expect(listBatchDelaysSec(phone)).toEqual([5, 10, 20, 5, 5]);
  });

  test('a hung upload is the only one until its 30 s timeout', async () => {
    const phone = await failFirstPoint('hung');

    await drive(phone, 35 * SECOND_MS);

    expect(listBatchDelaysSec(phone)).toEqual([35]);
  });

  test('after a failure, batches start at 50 points and double', async () => {
    const phone = await startTrackingPhone({ isForeground: false });
    phone.link.setFault('unreachable');
    await drive(phone, 399 * 15 * SECOND_MS);
    await phone.setOnline(false);
    phone.link.requests.length = 0;

    phone.link.setFault('none');
    await phone.setOnline(true);

    expect(listBatches(phone).map(batch => batch.pointCount)).toEqual([
      50, 100, 200, 50,
    ]);
  });

  test('Stop takes effect while an upload hangs', async () => {
    const phone = await failFirstPoint('hung');

    await phone.setToggle(false);

    expect(phone.controls.getState().trackingNotification).toBeNull();
  });

  test('a point stays pending when the response is lost', async () => {
    const phone = await failFirstPoint('responseLost');

    expect(phone.getSnapshot().sync.pendingPointCount).toBe(1);
  });

  test('a failed last upload is announced until it succeeds', async () => {
    const phone = await failFirstPoint('unreachable');

    await phone.setToggle(false);
    expect(phone.controls.getState().messages['tracking-unsent']?.title).toBe(
      '1 point hasn’t been sent yet',
    );

    phone.link.setFault('none');
    await phone.advanceTo('09:01');
    expect(phone.controls.getState().messages).toEqual({});
  });
});

describe('refusals', () => {
  async function recordWithClockError(errorMs: number) {
    const phone = await startPhone({ isOnline: false });
    phone.setClockError(errorMs);
    await phone.setToggle(true);
    await phone.emitFixAt(phone.controls.getTime());
    return phone;
  }

  test('a session three years ahead is rejected once, and a valid one uploads', async () => {
    const phone = await recordWithClockError(THREE_YEARS_MS);
    phone.setClockError(0);
    await phone.emitFixAt('09:00');

    await phone.setOnline(true);
    await phone.advanceTo('09:30');

    expect(listBatches(phone)).toHaveLength(2);
    expect(phone.server.listPoints()).toMatchObject([
      { ts: parseTime('09:00') },
    ]);
    expect(phone.getSnapshot().sync).toMatchObject({
      pendingPointCount: 0,
      rejection: { pointCount: 1, recordCount: 1, reason: 'clockAhead' },
    });
  });

  test('the clock is named while it is still ahead', async () => {
    const phone = await recordWithClockError(THREE_YEARS_MS);

    await phone.setOnline(true);

    expect(phone.getSnapshot().sync.rejection?.reason).toBe('clockAhead');
  });

  test('Try again resends rejected points and records', async () => {
    const phone = await recordWithClockError(DAY_MS + MINUTE_MS);
    await phone.setOnline(true);
    phone.setClockError(0);
    await phone.advanceTo('09:02');

    await phone.tracking.retryRejected();

    expect(phone.getSnapshot().sync.rejection).toBeNull();
    expect(phone.server.listPoints()).toHaveLength(1);
  });

  test.each([
    [59, 1],
    [61, 0],
  ])(
    'with a retention of 60 days, a rejection that is %i days old has %i points',
    async (dayCount, pointCount) => {
      const phone = await recordWithClockError(THREE_YEARS_MS);
      await phone.setOnline(true);
      await phone.setToggle(false);
      phone.setClockError(0);

      phone.controls.setTime(parseTime('09:00') + dayCount * DAY_MS);
      await phone.restart();

      expect(phone.getSnapshot().sync.rejection?.pointCount).toBe(pointCount);
    },
  );

  test('a point from before the consent does not take later points with it', async () => {
    const phone = await startTrackingPhone({
      consent: { givenAt: parseTime('09:10') },
      isOnline: false,
    });
    await phone.emitFixAt('09:04');
    await phone.emitFixAt('09:05');

    await phone.setOnline(true);

    expect(phone.server.listPoints()).toMatchObject([
      { ts: parseTime('09:05') },
    ]);
    expect(phone.getSnapshot().sync.rejection).toMatchObject({
      pointCount: 1,
      reason: 'forbidden',
    });
  });
});

test('DeviceStatus carries the newest point while a backlog uploads', async () => {
  const phone = await startTrackingPhone({ isOnline: false });
  await phone.emitFixAt('09:00');
  await phone.setToggle(false);
  await phone.setToggle(true);
  await phone.emitFixAt('09:11', 500);
  const writeBatch = jest.spyOn(phone.server, 'writeBatch');

  await phone.setOnline(true);

  expect(
    writeBatch.mock.calls.map(([, status]) => status.position?.ts),
  ).toEqual([parseTime('09:11'), parseTime('09:11')]);
});
