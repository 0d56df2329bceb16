import { parse } from 'csv-parse/sync';
import {
  closeConnections,
  signInClient,
} from '../../../dev/emulators/emulator-clients';
import { createOrganisationFixture } from '../../../dev/fixtures/organisation-fixture';
import { buildPoint } from '../../../dev/fixtures/point-builders';
import {
  createPrivacyFixture,
  type PrivacyFixture,
} from '../../../dev/fixtures/privacy-fixture';
import type { User } from '../../../domain/schemas/user';
import type { TextFile } from '../../../domain/text-file';
import { callFunction } from '../../../src/services/firebase/call-function';
import { exportPersonalData } from './export-personal-data';
import { RECORD_TABLES } from './export-tables';

let fixture: PrivacyFixture;

beforeAll(async () => {
  fixture = await createPrivacyFixture();
});

afterAll(closeConnections);

function exportPage(
  caller: User,
  { id: userId }: User,
  cursor: string | null = null,
) {
  return exportPersonalData(fixture.server, caller, { userId, cursor });
}

function getContent(files: TextFile[], name: string): string {
  return files.find(file => file.name === name)?.content ?? '';
}

function parseRows(content: string): Record<string, string>[] {
  return parse(content, { bom: true, columns: true });
}

describe('a person’s own export', () => {
  let files: TextFile[];

  beforeAll(async () => {
    const { employee } = fixture;
    ({ files } = await callFunction(
      await signInClient(employee),
      'exportPersonalData',
      { userId: employee.id, cursor: null },
    ));
  });

  test('covers every collection that holds something about them', async () => {
    const storedCollections = await fixture.readDocumentsAbout(
      fixture.employee,
    );

    const filledTables = RECORD_TABLES.filter(
      ({ fileName }) =>
        parseRows(getContent(files, `${fileName}.csv`)).length > 0,
    );
    expect(Object.keys(storedCollections).sort()).toEqual(
      [
        ...filledTables.map(table => table.collectionName),
        ...[
          'LocationPoint',
          'DailyRoute',
          'User',
          'DeviceStatus',
          'PushDevice',
        ],
      ].sort(),
    );
  });

  test('has their profile and their phone’s records', () => {
    expect(JSON.parse(getContent(files, 'profile.json'))).toMatchObject({
      account: { email: fixture.employee.email },
      lastPhoneStatus: { position: { ts: '2025-03-03 09:08:00' } },
      pushRegistration: { token: 'phone' },
    });
  });

  test('has readable points in time order', () => {
    const rows = parseRows(getContent(files, 'locations-1.csv'));

    expect(rows).toHaveLength(9);
    expect(rows[0]).toMatchObject({
      ts: '2025-03-03 09:00:00',
      lat: '52.6184',
      lng: '-1.4271',
    });
  });

  test('escapes text that a spreadsheet would run', () => {
    expect(parseRows(getContent(files, 'corrections.csv'))).toMatchObject([
      { reason: "'=1+1" },
    ]);
  });

  test('has a README that explains every other file', () => {
    const readme = getContent(files, 'README.txt');

    const unexplainedFiles = files.filter(({ name }) => !readme.includes(name));
    expect(unexplainedFiles.map(file => file.name)).toEqual(['README.txt']);
  });
});

test('pages hold each point once, also when points share a time', async () => {
  const { server, employee, storePoints } = await createPrivacyFixture();
  await storePoints([10, 20, 30].map(northM => buildPoint('09:03', northM)));
  const rowCounts: [string, number][] = [];

  let cursor: string | null = null;
  do {
    const request = { userId: employee.id, cursor };
    const page = await exportPersonalData(server, employee, request, 5);
    for (const { name, content } of page.files.slice(-1)) {
      rowCounts.push([name, parseRows(content).length]);
    }
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(rowCounts).toEqual([
    ['locations-1.csv', 5],
    ['locations-2.csv', 5],
    ['locations-3.csv', 2],
  ]);
});

test('a malformed cursor is refused', async () => {
  await expect(
    exportPage(fixture.employee, fixture.employee, 'a/b'),
  ).rejects.toMatchObject({ reason: 'invalidInput', field: 'cursor' });
});

test('an admin cannot export a current member', async () => {
  await expect(
    exportPage(fixture.admin, fixture.employee),
  ).rejects.toMatchObject({ reason: 'memberStillActive' });
});

describe('a former employee’s data', () => {
  let formerEmployee: User;

  beforeEach(async () => {
    formerEmployee = await fixture.addMember({ active: false });
  });

  test.each([
    ['the first page', null],
    ['a later page', '2:0:0:point1'],
  ])(
    'leaves a RouteView when an admin exports %s',
    async (_description, cursor) => {
      await exportPage(fixture.admin, formerEmployee, cursor);

      const { RouteView } = await fixture.readDocumentsAbout(formerEmployee);
      expect(JSON.parse(RouteView ?? '')).toMatchObject({
        viewerId: fixture.admin.id,
        date: null,
      });
    },
  );

  test('is refused to a colleague', async () => {
    await expect(
      exportPage(fixture.employee, formerEmployee),
    ).rejects.toMatchObject({ reason: 'forbidden' });
  });

  test('is refused to another organisation’s admin', async () => {
    const { admin } = await createOrganisationFixture();

    await expect(exportPage(admin, formerEmployee)).rejects.toMatchObject({
      reason: 'memberNotFound',
    });
  });
});
