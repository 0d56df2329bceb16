import * as logger from 'firebase-functions/logger';
import { closeConnections } from '../../dev/emulators/emulator-clients';
import {
  getSignedInHeaders,
  startCallableHost,
  type CallableHost,
} from '../../dev/fixtures/callable-host';
import { createOrganisationFixture } from '../../dev/fixtures/organisation-fixture';
import { requestSchemas, type CallableName } from '../../domain/api/requests';
import { DEFAULT_SETTINGS } from '../../domain/schemas/settings';
import { MINUTE_MS } from '../../domain/time/durations';
import * as serverModule from './platform/server';

jest.mock('firebase-functions/logger');

type Access = 'public' | 'member' | 'admin';
type RequestData = Record<string, unknown>;

const account = { name: 'Al', email: 'al@example.com', password: 'password' };
const hours = { workDays: [1], workStart: '09:00', workEnd: '17:00' };
const range = { startDate: '2024-03-04', endDate: '2024-03-08' };
const report = { type: 'attendance', ...range, teamId: null, userId: null };
const date = '2024-03-04';
const userId = 'user1';
const teamId = 'team1';
const code = 'K7MQ4XTD';
const correction = {
  date,
  clockIn: '09:00',
  clockOut: '17:00',
  distanceKm: 1,
  reason: 'Flat battery',
};

/** Who may call each function, and a request that its schema accepts. */
const CALLABLES: Record<CallableName, [Access, RequestData]> = {
  createOrganisation: [
    'public',
    { ...account, ...hours, organisationName: 'Brightwell', timeZone: 'UTC' },
  ],
  joinWithInvite: ['public', { ...account, code }],
  registerDevice: ['member', { token: 'token1', language: 'en' }],
  createInvite: ['admin', { email: account.email, teamId, language: 'en' }],
  resendInvite: ['admin', { code, language: 'en' }],
  revokeInvite: ['admin', { code }],
  createTeam: ['admin', { name: 'North' }],
  renameTeam: ['admin', { teamId, name: 'North' }],
  deleteTeam: ['admin', { teamId }],
  setTeamHours: ['admin', { teamId, hours }],
  moveEmployee: ['admin', { userId, teamId }],
  deactivateEmployee: ['admin', { userId }],
  reactivateEmployee: ['admin', { userId }],
  setMemberRole: ['admin', { userId, role: 'admin' }],
  updateSettings: ['admin', DEFAULT_SETTINGS],
  requestReconsent: ['admin', {}],
  saveGeofence: [
    'admin',
    {
      geofenceId: null,
      name: 'Depot',
      lat: 52,
      lng: -1,
      radiusM: 100,
      autoClockIn: true,
      alertEnter: true,
      alertExit: true,
    },
  ],
  deleteGeofence: ['admin', { geofenceId: 'geofence1' }],
  markAlertsRead: ['admin', {}],
  getDailyRoute: ['member', { userId, date }],
  buildReport: ['admin', report],
  exportReport: ['admin', report],
  exportPersonalData: ['member', { userId, cursor: null }],
  deleteLocationHistory: ['member', {}],
  deleteAccount: ['member', {}],
  deleteOrganisation: ['admin', { organisationName: 'Brightwell' }],
  requestCorrection: ['member', correction],
  editAttendance: ['admin', { ...correction, userId }],
  decideCorrection: [
    'admin',
    { correctionId: 'correction1', decision: 'approved', note: '' },
  ],
  markDayReviewed: ['admin', { userId, date }],
  approvePeriod: ['admin', range],
  reopenPeriod: ['admin', { periodId: 'period1', reason: 'Mistake' }],
  addHoliday: ['admin', { date, name: 'Bank holiday' }],
  removeHoliday: ['admin', { date }],
  addLeave: ['admin', { userId, ...range, note: '' }],
  removeLeave: ['admin', { userId, leaveId: 'leave1' }],
};

const CALLABLE_NAMES = Object.keys(requestSchemas) as CallableName[];

const INVALID_VALUES: [string, (validValue: unknown) => unknown][] = [
  ['missing', () => undefined],
  ['mistyped', () => [{}]],
  [
    'oversized',
    value => (typeof value === 'number' ? 1e12 : 'a'.repeat(10_000)),
  ],
];

let host: CallableHost;
let headers: Record<
  'admin' | 'employee' | 'deactivated',
  Record<string, string>
>;

function listCallables(...accesses: Access[]): CallableName[] {
  return CALLABLE_NAMES.filter(name => accesses.includes(CALLABLES[name][0]));
}

beforeAll(async () => {
  const { server, admin, addMember } = await createOrganisationFixture();
  const formerAdmin = await addMember({ role: 'admin' });
  host = await startCallableHost();
  headers = {
    admin: await getSignedInHeaders(admin),
    employee: await getSignedInHeaders(await addMember()),
    deactivated: await getSignedInHeaders(formerAdmin),
  };
  await server.firestore
    .doc(`User/${formerAdmin.id}`)
    .update({ active: false });
});

afterEach(() => jest.restoreAllMocks());

afterAll(async () => {
  await host.close();
  await closeConnections();
});

describe.each(listCallables('member', 'admin'))('%s', name => {
  const [, request] = CALLABLES[name];

  test('answers 401 when signed out', async () => {
    expect(await host.call(name, request)).toEqual({
      status: 401,
      failure: { reason: 'signInRequired' },
    });
  });

  test('answers 403 to a deactivated admin whose token is still valid', async () => {
    expect(await host.call(name, request, headers.deactivated)).toEqual({
      status: 403,
      failure: { reason: 'accountDeactivated' },
    });
  });
});

test.each(listCallables('admin'))(
  '%s answers 403 to an employee',
  async name => {
    expect(await host.call(name, CALLABLES[name][1], headers.employee)).toEqual(
      {
        status: 403,
        failure: { reason: 'forbidden' },
      },
    );
  },
);

describe.each(CALLABLE_NAMES)('the input of %s', name => {
  const [, request] = CALLABLES[name];

  test('must be an object', async () => {
    expect(await host.call(name, 'text', headers.admin)).toEqual({
      status: 400,
      failure: { reason: 'invalidInput' },
    });
  });

  test.each(INVALID_VALUES)(
    'names each field that is %s',
    async (_description, getValue) => {
      const faultyFields = [];
      for (const [field, validValue] of Object.entries(request)) {
        const data = { ...request, [field]: getValue(validValue) };
        const { status, failure } = await host.call(name, data, headers.admin);
        faultyFields.push([status, failure?.field?.split('.')[0]]);
      }

      expect(requestSchemas[name].safeParse(request).success).toBe(true);
      expect(faultyFields).toEqual(
        Object.keys(request).map(field => [400, field]),
      );
    },
  );
});

test.each(['deleteAccount', 'deleteOrganisation'] as const)(
  '%s asks for the password 6 minutes after signing in',
  async name => {
    const getTime = () => Date.now() + 6 * MINUTE_MS;
    const server = { ...serverModule.getServer(), getTime };
    jest.spyOn(serverModule, 'getServer').mockReturnValue(server);

    const { failure } = await host.call(
      name,
      CALLABLES[name][1],
      headers.admin,
    );

    expect(failure).toEqual({ reason: 'passwordConfirmationRequired' });
  },
);

test('an unexpected error is logged without its message, which can name a person', async () => {
  const error = new Error(`No account for ${account.email}`);
  jest.spyOn(serverModule, 'getServer').mockImplementation(() => {
    throw error;
  });

  const { failure } = await host.call('markAlertsRead', {}, headers.admin);

  expect(failure).toEqual({ reason: 'unexpected' });
  expect(logger.error).toHaveBeenLastCalledWith('Callable function failed', {
    name: 'Error',
  });
});
