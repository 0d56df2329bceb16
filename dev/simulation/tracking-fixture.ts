// An organisation in the emulators with one consenting employee, and their phones.
import { getAttendanceId } from '../../domain/schemas/attendance';
import { DAY_MS, SECOND_MS } from '../../domain/time/durations';
import { toLocalDate } from '../../domain/time/time-zone';
import { getPointCollection } from '../../functions/src/ingestion/location-collections';
import { getCollection } from '../../functions/src/platform/collections';
import { readDocuments } from '../../functions/src/platform/read-documents';
import { callFunction } from '../../src/services/firebase/call-function';
import { closeConnections, signInClient } from '../emulators/emulator-clients';
import { EMULATOR_ADDRESSES } from '../emulators/emulator-config';
import { ALL_HOURS } from '../fixtures/document-builders';
import { createOrganisationFixture } from '../fixtures/organisation-fixture';
import { getPositionNorth, parseTime } from '../fixtures/point-builders';
import type { StandInOptions } from '../stand-ins/stand-in-device';
import { startEmulatorPhone, type EmulatorPhone } from './emulator-phone';
import { startFaultProxy } from './fault-proxy';

const cleanups: (() => void)[] = [];

export async function closeTrackingFixtures(): Promise<void> {
  cleanups.splice(0).forEach(cleanUp => cleanUp());
  await closeConnections();
}

/** Drives north from the origin, and keeps a point at once and then every 15 s. */
export async function recordPoints(
  { controls }: EmulatorPhone,
  pointCount: number,
): Promise<void> {
  controls.followPath([getPositionNorth(0), getPositionNorth(1e6)], 10);
  await controls.advanceTime((pointCount - 1) * 15 * SECOND_MS);
  controls.setPosition(null);
}

/** Phones start in the background at 09:00 UTC yesterday, whatever the hour of the test. */
export async function createTrackingFixture() {
  const fixture = await createOrganisationFixture({
    settings: { workDays: ALL_HOURS.workDays },
  });
  const { firestore } = fixture.server;
  const scope = { firestore, orgId: fixture.organisation.id };
  const employee = await fixture.addMember();
  const consent = await fixture.addConsent(employee);
  const workDate = toLocalDate(Date.now() - DAY_MS, 'UTC');
  const getTime = (time: string) => parseTime(time, workDate);

  async function startPhone(
    options: StandInOptions = {},
    addresses = EMULATOR_ADDRESSES,
  ) {
    const defaults = { startTime: getTime('09:00'), isForeground: false };
    const phone = await startEmulatorPhone(
      employee,
      { ...defaults, ...options },
      addresses,
    );
    cleanups.push(() => phone.kill());
    return phone;
  }

  async function readDocument<
    Name extends 'Attendance' | 'Consent' | 'DeviceStatus',
  >(name: Name, id: string) {
    return (await getCollection(firestore, name).doc(id).get()).data();
  }

  return {
    ...fixture,
    employee,
    consent,
    workDate,
    getTime,
    startPhone,

    /** Its Firestore and Auth traffic passes through proxies that can fail. */
    async startProxiedPhone(options: StandInOptions = {}) {
      const { firestorePort, authPort } = EMULATOR_ADDRESSES;
      const firestoreProxy = await startFaultProxy(firestorePort);
      const authProxy = await startFaultProxy(authPort);
      cleanups.push(firestoreProxy.close, authProxy.close);
      const phone = await startPhone(options, {
        ...EMULATOR_ADDRESSES,
        firestorePort: firestoreProxy.port,
        authPort: authProxy.port,
      });
      return { phone, firestoreProxy, authProxy };
    },

    readPoints: () =>
      readDocuments(
        scope,
        getPointCollection(firestore, employee.id).orderBy('ts'),
      ),

    async readSessions() {
      const sessions = await readDocuments(
        scope,
        getCollection(firestore, 'TrackingSession').where(
          'userId',
          '==',
          employee.id,
        ),
      );
      return sessions.sort(
        (first, second) => first.startedAt - second.startedAt,
      );
    },

    readStatus: () => readDocument('DeviceStatus', employee.id),
    readConsent: () => readDocument('Consent', consent.id),
    readAttendance: () =>
      readDocument('Attendance', getAttendanceId(employee.id, workDate)),

    /** Signs the admin in, and returns their call for the employee's route. */
    async connectRouteReader() {
      const client = await signInClient(fixture.admin);
      const request = { userId: employee.id, date: workDate };
      return async () =>
        (await callFunction(client, 'getDailyRoute', request)).route;
    },
  };
}
