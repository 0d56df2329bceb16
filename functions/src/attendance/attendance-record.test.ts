import fc from 'fast-check';
import {
  buildApprovedPeriod,
  buildAttendance,
  buildInterval,
  buildTrackedDay,
} from '../../../dev/fixtures/attendance-builders';
import { buildUser } from '../../../dev/fixtures/document-builders';
import { MONDAY, parseTime } from '../../../dev/fixtures/point-builders';
import type { Attendance } from '../../../domain/schemas/attendance';
import { HOUR_MS } from '../../../domain/time/durations';
import {
  applyDeferredInputs,
  applyTrackedDay,
  markFlagsReviewed,
  updateInputs,
  type EmployeeDay,
} from './attendance-record';

const user = buildUser();
const openDay: EmployeeDay = {
  user,
  organisation: { approvedPeriods: [] },
  date: MONDAY,
  shift: buildInterval('09:00', '17:00'),
};
const approvedDay = {
  ...openDay,
  organisation: { approvedPeriods: [buildApprovedPeriod()] },
};
const morningRecord = upload(undefined, openDay, '09:00', '11:00');

/** Every upload has 10 km. */
function upload(
  record: Attendance | undefined,
  day: EmployeeDay,
  startTime: string,
  endTime: string,
): Attendance {
  const tracked = buildTrackedDay(buildInterval(startTime, endTime));
  return applyTrackedDay(record, { ...day, tracked });
}

test('a later upload does not undo a correction', () => {
  const correction = {
    clockIn: null,
    clockOut: parseTime('16:00'),
    distanceKm: 40,
  };
  const corrected = updateInputs(morningRecord, openDay, { correction });

  expect(upload(corrected, openDay, '09:00', '12:00')).toMatchObject({
    clockOut: parseTime('16:00'),
    distanceKm: 40,
    inputs: { tracked: { clockOut: parseTime('12:00'), distanceKm: 10 } },
  });
});

test('an upload does not change a finalized day', () => {
  const finalized = { ...morningRecord, finalized: true };

  expect(upload(finalized, openDay, '15:00', '16:00')).toEqual(finalized);
});

test('a new flag returns a reviewed day to the queue', () => {
  const tracked = buildTrackedDay(openDay.shift, { flags: ['lowAccuracy'] });
  const flagged = buildAttendance(user, MONDAY, { tracked });
  const reviewed = markFlagsReviewed(flagged, flagged.flags);

  const record = applyTrackedDay(reviewed, {
    ...openDay,
    tracked: { ...tracked, flags: ['lowAccuracy', 'mockedLocation'] },
  });

  expect([reviewed.needsReview, record.needsReview]).toEqual([false, true]);
});

describe('on an approved day', () => {
  test('a late upload flags the day and keeps its figures', () => {
    expect(upload(morningRecord, approvedDay, '09:00', '17:00')).toMatchObject({
      clockOut: parseTime('11:00'),
      status: 'partial',
      flags: ['changedAfterApproval'],
      needsReview: true,
    });
  });

  test('a day without a document stays absent', () => {
    expect(upload(undefined, approvedDay, '09:00', '17:00')).toMatchObject({
      status: 'absent',
      distanceKm: 0,
      flags: ['changedAfterApproval'],
    });
  });

  test('a repeated upload sets no flag', () => {
    expect(upload(morningRecord, approvedDay, '09:00', '11:00')).toEqual(
      morningRecord,
    );
  });

  test('a second late upload needs a review again', () => {
    const late = upload(morningRecord, approvedDay, '09:00', '12:00');
    const reviewed = markFlagsReviewed(late, late.flags);

    expect(upload(reviewed, approvedDay, '09:00', '13:00').needsReview).toBe(
      true,
    );
  });

  test('reopening gives the record that the same changes give without a lock', () => {
    const intervalArbitrary = fc
      .constantFrom('10:00', '12:30', '17:00')
      .map(endTime => buildInterval('09:00', endTime));
    const changeArbitrary = fc.oneof(
      fc.record({
        tracked: intervalArbitrary.map(interval => buildTrackedDay(interval)),
      }),
      fc.record({ manualEntries: fc.array(intervalArbitrary) }),
      fc.record({ breaks: fc.array(intervalArbitrary) }),
    );

    fc.assert(
      fc.property(fc.array(changeArbitrary), changes => {
        const applyChanges = (day: EmployeeDay) =>
          changes.reduce(
            (record, change) => updateInputs(record, day, change),
            morningRecord,
          );

        expect(applyDeferredInputs(applyChanges(approvedDay))).toEqual(
          applyChanges(openDay),
        );
      }),
      { seed: 8 },
    );
  });
});

describe('after an erasure', () => {
  const eraseAt = (time: string) => ({
    ...openDay,
    user: { ...user, erasedBefore: parseTime(time) },
  });
  const noonRecord = upload(morningRecord, eraseAt('11:30'), '12:00', '13:00');

  test('each later upload adds to the erased part once', () => {
    expect(
      upload(noonRecord, eraseAt('11:30'), '12:00', '15:00'),
    ).toMatchObject({
      clockIn: parseTime('09:00'),
      clockOut: parseTime('15:00'),
      coveredMs: 5 * HOUR_MS,
      distanceKm: 20,
    });
  });

  test('a second erasure keeps both earlier parts', () => {
    expect(
      upload(noonRecord, eraseAt('13:30'), '14:00', '15:00'),
    ).toMatchObject({
      coveredMs: 4 * HOUR_MS,
      distanceKm: 30,
    });
  });

  test('an erasure before the first point adds nothing', () => {
    const record = upload(morningRecord, eraseAt('08:00'), '09:00', '12:00');

    expect(record.distanceKm).toBe(10);
  });
});
