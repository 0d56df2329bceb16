import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  createRulesFixture,
  type RulesDatabase,
  type RulesFixture,
  type RulesMember,
} from '../../dev/fixtures/rules-fixture';
import { collectionSchemas } from '../../domain/schemas/collections';

const OWNER = ['owner'];
const OWNER_AND_ADMIN = ['owner', 'admin'];
const MEMBERS = ['owner', 'colleague', 'admin'];
const ADMIN = ['admin'];

const READERS_BY_COLLECTION: Record<string, string[]> = {
  Attendance: OWNER_AND_ADMIN,
  Consent: OWNER_AND_ADMIN,
  Correction: OWNER_AND_ADMIN,
  DailyRoute: OWNER,
  DeviceStatus: OWNER_AND_ADMIN,
  ErasureJob: [],
  Geofence: ADMIN,
  GeofenceEvent: OWNER_AND_ADMIN,
  GeofenceIndex: [],
  Invite: ADMIN,
  LocationPoint: OWNER,
  Organisation: MEMBERS,
  PeriodEvent: ADMIN,
  PushDevice: [],
  PushMessage: OWNER,
  RateLimit: [],
  RouteView: OWNER,
  Settings: MEMBERS,
  SettingsRevision: MEMBERS,
  Stop: OWNER,
  Team: ADMIN,
  TimeEntry: OWNER_AND_ADMIN,
  TrackingSession: OWNER_AND_ADMIN,
  User: OWNER_AND_ADMIN,
};
const COLLECTION_NAMES = Object.keys(READERS_BY_COLLECTION);

let fixture: RulesFixture;
let owner: RulesMember;
let admin: RulesMember;
let deactivatedUser: RulesMember;
let callers: Record<string, RulesDatabase>;

function getCollectionPath(name: string, userId: string): string {
  return name === 'LocationPoint' ? `User/${userId}/LocationPoint` : name;
}

function getDocumentPath(name: string, userId: string): string {
  return `${getCollectionPath(name, userId)}/${userId}`;
}

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error).toMatchObject({ code: 'permission-denied' });
    return false;
  }
}

async function listAllowedCallers(
  sendRequest: (database: RulesDatabase) => Promise<unknown>,
): Promise<string[]> {
  const results = await Promise.all(
    Object.values(callers).map(database => isAllowed(sendRequest(database))),
  );
  return Object.keys(callers).filter((_name, index) => results[index]);
}

beforeAll(async () => {
  fixture = await createRulesFixture();
  const { environment, addMember, storeDocument } = fixture;
  owner = await addMember();
  admin = await addMember({ role: 'admin' });
  deactivatedUser = await addMember({ role: 'admin', active: false });
  callers = {
    owner: owner.database,
    colleague: (await addMember()).database,
    admin: admin.database,
    otherAdmin: (await addMember({ role: 'admin', orgId: 'org2' })).database,
    deactivatedUser: deactivatedUser.database,
    nonMember: environment.authenticatedContext('nonMember').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
  for (const { id: userId, orgId } of [owner, deactivatedUser]) {
    await Promise.all(
      COLLECTION_NAMES.map(name =>
        storeDocument(getDocumentPath(name, userId), { orgId, userId }),
      ),
    );
  }
});

afterAll(() => fixture.dispose());

test('the access table lists every collection of the data model', () => {
  expect(COLLECTION_NAMES).toEqual(
    expect.arrayContaining(Object.keys(collectionSchemas)),
  );
});

describe.each(Object.entries(READERS_BY_COLLECTION))('%s', (name, readers) => {
  test(`a document is read by: ${readers.join(', ') || 'no client'}`, async () => {
    const path = getDocumentPath(name, owner.id);

    expect(
      await listAllowedCallers(database => database.doc(path).get()),
    ).toEqual(readers);
  });

  test('a query for the owner’s documents has the same readers', async () => {
    const allowedCallers = await listAllowedCallers(database =>
      database
        .collection(getCollectionPath(name, owner.id))
        .where('orgId', '==', owner.orgId)
        .where('userId', '==', owner.id)
        .get(),
    );

    // A person reads their own User by id only.
    expect(allowedCallers).toEqual(name === 'User' ? ADMIN : readers);
  });

  test('no client deletes a document', async () => {
    const path = getDocumentPath(name, owner.id);

    expect(
      await listAllowedCallers(database => database.doc(path).delete()),
    ).toEqual([]);
  });

  test('no client adds a field to a document', async () => {
    const path = getDocumentPath(name, owner.id);

    expect(
      await listAllowedCallers(database =>
        database.doc(path).update({ note: 'edited' }),
      ),
    ).toEqual([]);
  });

  test('no client creates a document of its own design', async () => {
    const path = `${getCollectionPath(name, owner.id)}/${owner.id}_new`;
    const data = { orgId: owner.orgId, userId: owner.id };

    expect(
      await listAllowedCallers(database => database.doc(path).set(data)),
    ).toEqual([]);
  });
});

test('a deactivated user reads their own User document and nothing else of theirs', async () => {
  const { database, id } = deactivatedUser;

  const results = await Promise.all(
    COLLECTION_NAMES.map(name =>
      isAllowed(database.doc(getDocumentPath(name, id)).get()),
    ),
  );

  expect(COLLECTION_NAMES.filter((_name, index) => results[index])).toEqual([
    'User',
  ]);
});

test('only an admin lists a whole organisation’s attendance', async () => {
  expect(
    await listAllowedCallers(database =>
      database.collection('Attendance').where('orgId', '==', owner.orgId).get(),
    ),
  ).toEqual(ADMIN);
});

test('no client queries points across users', async () => {
  expect(
    await listAllowedCallers(database =>
      database
        .collectionGroup('LocationPoint')
        .where('orgId', '==', owner.orgId)
        .get(),
    ),
  ).toEqual([]);
});

test('only the owner and admins learn that an attendance document is missing', async () => {
  const path = `Attendance/${owner.id}_2020-01-01`;

  expect(
    await listAllowedCallers(database => database.doc(path).get()),
  ).toEqual(OWNER_AND_ADMIN);
});

test('an employee cannot change their role', async () => {
  await assertFails(
    owner.database.doc(`User/${owner.id}`).update({ role: 'admin' }),
  );
});

test('an employee cannot change their attendance', async () => {
  await assertFails(
    owner.database.doc(`Attendance/${owner.id}`).update({ status: 'present' }),
  );
});

test('a promotion applies to a token that still says employee', async () => {
  const member = await fixture.addMember();

  await fixture.storeDocument(`User/${member.id}`, { role: 'admin' });

  await assertSucceeds(member.database.doc(`Team/${owner.id}`).get());
});

test('a demotion applies to a token that still says admin', async () => {
  const member = await fixture.addMember({ role: 'admin' });

  await fixture.storeDocument(`User/${member.id}`, { role: 'employee' });

  await assertFails(member.database.doc(`Team/${owner.id}`).get());
});

test('a token for another organisation than the User document’s gives no access', async () => {
  const database = fixture.environment
    .authenticatedContext(admin.id, { orgId: 'org2', role: 'admin' })
    .firestore();

  await assertFails(database.doc(`Team/${owner.id}`).get());
});
