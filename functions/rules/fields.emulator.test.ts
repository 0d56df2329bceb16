import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildConsentData,
  buildPointData,
  buildSessionData,
  buildStatusData,
  buildTimeEntryData,
} from '../../dev/fixtures/client-documents';
import {
  createRulesFixture,
  type RulesDatabase,
  type RulesFixture,
  type RulesMember,
} from '../../dev/fixtures/rules-fixture';
import { consentSchema, type Consent } from '../../domain/schemas/consent';
import {
  deviceStatusSchema,
  locationPointSchema,
  positionSchema,
  timeEntrySchema,
  trackingSessionSchema,
} from '../../domain/schemas/tracking';

type DocumentData = Record<string, unknown>;

interface Author {
  member: RulesMember;
  consent: Consent;
}

interface ClientDocument {
  name: string;
  fields: string[];
  build: (author: Author) => DocumentData;
  getPath: (validData: DocumentData) => string;
  invalidValues: DocumentData[];
}

const OVERSIZED_TEXT = 'a'.repeat(10_000);
const MISTYPED_VALUE = ['list'];

let fixture: RulesFixture;
let owner: Author;
let deactivatedAuthor: Author;
let otherCallers: RulesDatabase[];

const CLIENT_DOCUMENTS: ClientDocument[] = [
  {
    name: 'LocationPoint',
    fields: Object.keys(locationPointSchema.shape),
    build: ({ consent }) => buildPointData(consent),
    getPath: ({ userId, id }) => `User/${userId}/LocationPoint/${id}`,
    invalidValues: [
      { lat: 90.1 },
      { lat: NaN },
      { lat: null },
      { lat: '10' },
      { ts: 0 },
      { accuracyM: true },
      { lng: -180.1 },
      { accuracyM: -1 },
      { accuracyM: Infinity },
      { speedMps: -1 },
      { battery: 101 },
      { battery: 50.5 },
      { workDate: '2020-01-01' },
      { sessionId: 'a/b' },
      { consentId: 'a/b' },
      { consentId: 'missing' },
    ],
  },
  {
    name: 'DeviceStatus',
    fields: Object.keys(deviceStatusSchema.shape),
    build: ({ consent }) => buildStatusData(consent),
    getPath: ({ userId }) => `DeviceStatus/${userId}`,
    invalidValues: [
      { battery: -1 },
      { consentId: null },
      { workDate: '2021-02-30' },
      { workDate: '2021-13-01' },
      { workDate: '2021-01-00' },
      { updatedAt: new Date(0) },
    ],
  },
  {
    name: 'Consent',
    fields: Object.keys(consentSchema.shape),
    build: ({ member }) => buildConsentData(member, fixture.settings),
    getPath: ({ id }) => `Consent/${id}`,
    invalidValues: [
      { version: 0 },
      { version: 2 },
      { hoursVersion: 1 },
      { givenAt: new Date(0) },
      { withdrawnAt: new Date(0) },
    ],
  },
  {
    name: 'TrackingSession',
    fields: Object.keys(trackingSessionSchema.shape),
    build: ({ consent }) => buildSessionData(consent),
    getPath: ({ id }) => `TrackingSession/${id}`,
    invalidValues: [
      { workDate: '2020-01-01' },
      { endReason: 'user' },
      { endedAt: new Date(0), endReason: 'user' },
      { consentId: 'missing' },
    ],
  },
  {
    name: 'TimeEntry',
    fields: Object.keys(timeEntrySchema.shape),
    build: ({ member }) => buildTimeEntryData(member),
    getPath: ({ id }) => `TimeEntry/${id}`,
    invalidValues: [
      { workDate: '2020-01-01' },
      { endedAt: new Date(0) },
      { kind: 'break', endedAt: null },
      { kind: 'break', endedAt: new Date('2200-01-01') },
    ],
  },
];

function omitField(data: DocumentData, field: string): DocumentData {
  const { [field]: _omitted, ...otherFields } = data;
  return otherFields;
}

async function addAuthor(isActive: boolean): Promise<Author> {
  const member = await fixture.addMember({ active: isActive });
  return { member, consent: await fixture.addConsent(member) };
}

beforeAll(async () => {
  fixture = await createRulesFixture();
  owner = await addAuthor(true);
  deactivatedAuthor = await addAuthor(false);
  otherCallers = [
    (await fixture.addMember()).database,
    (await fixture.addMember({ role: 'admin' })).database,
    (await fixture.addMember({ role: 'admin', orgId: 'org2' })).database,
    fixture.environment.unauthenticatedContext().firestore(),
  ];
});

afterAll(() => fixture.dispose());

describe.each(CLIENT_DOCUMENTS)('$name', clientDocument => {
  const { fields, build, getPath, invalidValues } = clientDocument;

  function writeChanged(change: (data: DocumentData) => DocumentData) {
    const data = build(owner);
    return owner.member.database.doc(getPath(data)).set(change(data));
  }

  test('its owner writes it with the fields of its schema', async () => {
    expect(Object.keys(build(owner)).sort()).toEqual([...fields].sort());
    await assertSucceeds(writeChanged(data => data));
  });

  test('a colleague, an admin, another organisation’s admin and the signed-out cannot write it', async () => {
    for (const database of otherCallers) {
      const data = build(owner);
      await assertFails(database.doc(getPath(data)).set(data));
    }
  });

  test('a deactivated user cannot write their own', async () => {
    const data = build(deactivatedAuthor);

    await assertFails(
      deactivatedAuthor.member.database.doc(getPath(data)).set(data),
    );
  });

  test('another organisation’s id is refused', async () => {
    await assertFails(writeChanged(data => ({ ...data, orgId: 'org2' })));
  });

  test('an extra field is refused', async () => {
    await assertFails(writeChanged(data => ({ ...data, extra: true })));
  });

  test.each(fields)('an extra field in place of %s is refused', async field => {
    await assertFails(
      writeChanged(data => ({ ...omitField(data, field), extra: true })),
    );
  });

  test.each(fields)('a mistyped %s is refused', async field => {
    await assertFails(
      writeChanged(data => ({ ...data, [field]: MISTYPED_VALUE })),
    );
  });

  test.each(fields)('an oversized %s is refused', async field => {
    await assertFails(
      writeChanged(data => ({ ...data, [field]: OVERSIZED_TEXT })),
    );
  });

  test.each(invalidValues)('%p is refused', async values => {
    await assertFails(writeChanged(data => ({ ...data, ...values })));
  });
});

describe.each(Object.keys(positionSchema.shape))('position.%s', field => {
  function writePosition(change: (position: DocumentData) => DocumentData) {
    const status = buildStatusData(owner.consent);
    return owner.member.database
      .doc(`DeviceStatus/${status.userId}`)
      .set({ ...status, position: change(status.position) });
  }

  test('an extra field in its place is refused', async () => {
    await assertFails(
      writePosition(position => ({ ...omitField(position, field), extra: 1 })),
    );
  });

  test('a mistyped value is refused', async () => {
    await assertFails(
      writePosition(position => ({ ...position, [field]: OVERSIZED_TEXT })),
    );
  });
});

describe.each(
  CLIENT_DOCUMENTS.filter(({ name }) =>
    ['Consent', 'TrackingSession', 'TimeEntry'].includes(name),
  ),
)('the id of a $name', ({ build, getPath }) => {
  test('cannot start with another person’s id', async () => {
    const data = { ...build(owner), id: `${deactivatedAuthor.member.id}_1` };

    await assertFails(owner.member.database.doc(getPath(data)).set(data));
  });

  test('cannot be longer than 128 characters', async () => {
    const data = {
      ...build(owner),
      id: `${owner.member.id}_`.padEnd(129, 'a'),
    };

    await assertFails(owner.member.database.doc(getPath(data)).set(data));
  });
});
