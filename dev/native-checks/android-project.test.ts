import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readFileSync } from 'node:fs';

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/dayrounds`;

type Attributes = Record<string, string>;

/** The attributes of every `tagName` element of an XML file under MAIN_DIRECTORY. */
function listElements(
  tagName: string,
  path = 'AndroidManifest.xml',
): Attributes[] {
  const xml = readFileSync(`${MAIN_DIRECTORY}/${path}`, 'utf8');
  const document = new DOMParser().parseFromString(xml, 'text/xml');
  return Array.from(document.getElementsByTagName(tagName), element =>
    Object.fromEntries(
      Array.from(element.attributes, ({ localName, value }) => [
        localName,
        value,
      ]),
    ),
  );
}

function readStringConstant(path: string, name: string): string {
  const match = new RegExp(`${name} = ['"](.+)['"]`).exec(
    readFileSync(path, 'utf8'),
  );
  if (match === null) {
    throw new Error(`${path} does not declare ${name}`);
  }
  return match[1];
}

test('the app declares only the permissions that it uses', () => {
  const permissions = listElements('uses-permission')
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('both foreground services have the location type', () => {
  expect(listElements('service')).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'location',
      replace: 'android:foregroundServiceType',
    },
    {
      name: '.tracking.TrackingResumeService',
      foregroundServiceType: 'location',
    },
  ]);
});

test('a boot and an update are received', () => {
  expect(listElements('action').map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]),
  );
});

test('no service or receiver is exported', () => {
  const components = [...listElements('service'), ...listElements('receiver')];

  expect(components.filter(({ exported }) => exported !== 'false')).toEqual([]);
});

test('every class of ours that the manifest names exists', () => {
  const missingPaths = ['application', 'activity', 'service', 'receiver']
    .flatMap(tagName => listElements(tagName))
    .filter(({ name }) => name.startsWith('.'))
    .map(({ name }) => `${KOTLIN_DIRECTORY}${name.replaceAll('.', '/')}.kt`)
    .filter(path => !existsSync(path));

  expect(missingPaths).toEqual([]);
});

test('the app declares itself as a monitoring tool', () => {
  expect(listElements('meta-data')).toContainEqual({
    name: 'isMonitoringTool',
    value: 'enterprise_management',
  });
});

test('backups and device transfer are off', () => {
  expect(listElements('application')).toMatchObject([
    { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
  ]);
});

test('every translatable string has a Spanish translation', () => {
  const englishStrings = listElements('string', 'res/values/strings.xml');

  expect(listElements('string', 'res/values-es/strings.xml')).toEqual(
    englishStrings.filter(({ translatable }) => translatable !== 'false'),
  );
});

test.each([
  [
    'TRACKING_CHANNEL_ID',
    'NotificationChannels.kt',
    'notifications/notification-content.ts',
  ],
  [
    'MESSAGE_CHANNEL_ID',
    'NotificationChannels.kt',
    'notifications/notification-content.ts',
  ],
  [
    'NOTIFICATION_ID',
    'tracking/TrackingResumeService.kt',
    'notifications/tracking-notifier.ts',
  ],
  [
    'REFRESH_TASK_NAME',
    'tracking/RefreshTask.kt',
    'startup/background-tasks.ts',
  ],
])('Kotlin and TypeScript agree on %s', (name, kotlinPath, typescriptPath) => {
  expect(readStringConstant(`${KOTLIN_DIRECTORY}/${kotlinPath}`, name)).toBe(
    readStringConstant(`src/native/${typescriptPath}`, name),
  );
});
