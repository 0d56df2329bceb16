import { randomUUID } from 'node:crypto';
import { closeConnections } from '../../../dev/emulators/emulator-clients';
import { startCallableHost } from '../../../dev/fixtures/callable-host';
import {
  buildAccount,
  createMembershipFixture,
  type MembershipFixture,
} from '../../../dev/fixtures/membership-fixture';
import { LIMITS } from '../../../domain/limits';
import * as serverModule from '../platform/server';
import { limitFailedJoins, limitNewOrganisations } from './address-limits';

jest.mock('firebase-functions/logger');

const succeed = () => Promise.resolve();
const fail = () => Promise.reject(new Error('refused'));

let fixture: MembershipFixture;
let address: string;

beforeEach(async () => {
  fixture = await createMembershipFixture();
  address = randomUUID();
});

afterEach(() => jest.restoreAllMocks());

afterAll(closeConnections);

async function repeatToLimit(attempt: () => Promise<unknown>): Promise<void> {
  for (let count = 0; count < LIMITS.attemptsPerAddress; count += 1) {
    await attempt();
  }
}

function failJoin(): Promise<void> {
  return expect(
    limitFailedJoins(fixture.server, address, fail),
  ).rejects.toThrow('refused');
}

test('the 21st organisation from one address is refused with the limit', async () => {
  await repeatToLimit(() =>
    limitNewOrganisations(fixture.server, address, succeed),
  );

  await expect(
    limitNewOrganisations(fixture.server, address, succeed),
  ).rejects.toThrow('20 in 15 minutes');
});

test('successful joins do not count', async () => {
  await repeatToLimit(() => limitFailedJoins(fixture.server, address, succeed));

  await expect(
    limitFailedJoins(fixture.server, address, succeed),
  ).resolves.toBeUndefined();
});

test('failed joins do not block another address', async () => {
  await repeatToLimit(failJoin);

  await expect(
    limitFailedJoins(fixture.server, randomUUID(), succeed),
  ).resolves.toBeUndefined();
});

test('a blocked address can join 15 minutes later', async () => {
  await repeatToLimit(failJoin);

  fixture.setTime('2024-03-06T12:15:00Z');

  await expect(
    limitFailedJoins(fixture.server, address, succeed),
  ).resolves.toBeUndefined();
});

test('concurrent attempts cannot exceed the limit', async () => {
  const attempt = jest.fn(fail);

  await Promise.allSettled(
    Array.from({ length: 30 }, () =>
      limitFailedJoins(fixture.server, address, attempt),
    ),
  );

  expect(attempt.mock.calls.length).toBeLessThanOrEqual(20);
});

test('after 20 failed joins the callable answers 429, whatever X-Forwarded-For the client sends', async () => {
  // A fixed clock keeps all attempts in one window.
  jest.spyOn(serverModule, 'getServer').mockReturnValue(fixture.server);
  const host = await startCallableHost();
  const join = () =>
    host.call(
      'joinWithInvite',
      { ...buildAccount(), code: '00000000' },
      { 'X-Forwarded-For': `${randomUUID()}, ${address}` },
    );
  await repeatToLimit(join);

  const result = await join();
  await host.close();

  expect(result).toEqual({
    status: 429,
    failure: { reason: 'tooManyAttempts' },
  });
});
