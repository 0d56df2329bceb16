import fc from 'fast-check';
import { buildUser } from '../../dev/fixtures/document-builders';
import {
  buildDeviceStatus,
  buildPosition,
} from '../../dev/fixtures/live-builders';
import { parseTime } from '../../dev/fixtures/point-builders';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { createLivePerson, getActivity } from './live-person';

const user = buildUser();
const NOON = parseTime('12:00');

test.each([
  ['tracking', 'moving'],
  ['stationary', 'stationary'],
  ['paused', 'paused'],
  ['off', 'off'],
] as const)('a phone that has just reported %s is %s', (state, expected) => {
  expect(getActivity(buildDeviceStatus(user, NOON, { state }), NOON)).toBe(
    expected,
  );
});

test('a position of exactly 15 minutes ago is current', () => {
  expect(
    getActivity(buildDeviceStatus(user, NOON), parseTime('12:15:00')),
  ).toBe('moving');
});

test('a position of over 15 minutes ago has no signal', () => {
  expect(
    getActivity(buildDeviceStatus(user, NOON), parseTime('12:15:01')),
  ).toBe('noSignal');
});

test('a new upload of an old position has no signal', () => {
  const status = buildDeviceStatus(user, NOON, {
    position: buildPosition(parseTime('11:00')),
  });

  expect(getActivity(status, NOON)).toBe('noSignal');
});

test('a sharing phone without a position has no signal', () => {
  expect(
    getActivity(buildDeviceStatus(user, NOON, { position: null }), NOON),
  ).toBe('noSignal');
});

test('a position stamped after its own upload counts from the upload', () => {
  const status = buildDeviceStatus(user, NOON, {
    position: buildPosition(parseTime('15:00')),
  });

  expect(getActivity(status, parseTime('12:16'))).toBe('noSignal');
});

test('the offset of the phone’s clock does not change the activity', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -DAY_MS, max: DAY_MS }),
      fc.nat(HOUR_MS),
      (offsetMs, elapsedMs) => {
        const shiftedStatus = buildDeviceStatus(user, NOON + offsetMs, {
          updatedAt: NOON,
        });
        const now = NOON + elapsedMs;
        expect(getActivity(shiftedStatus, now)).toBe(
          getActivity(buildDeviceStatus(user, NOON), now),
        );
      },
    ),
    { seed: 1 },
  );
});

test.each(['paused', 'noSignal'] as const)(
  '%s is grey and keeps the last position',
  activity => {
    expect(
      createLivePerson(user, buildDeviceStatus(user, NOON), activity),
    ).toMatchObject({
      state: 'off',
      position: buildPosition(NOON),
      lastSeenAt: NOON,
    });
  },
);

test('a person whose phone has never uploaded is off, with no readings', () => {
  expect(
    createLivePerson(user, undefined, getActivity(undefined, NOON)),
  ).toMatchObject({
    state: 'off',
    position: null,
    lastSeenAt: null,
    battery: null,
  });
});
