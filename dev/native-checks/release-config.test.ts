import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIREBASE_ENV = `
FIREBASE_PROJECT_ID=dayrounds-production
FIREBASE_API_KEY=AIzaExample
FIREBASE_FUNCTIONS_REGION=europe-west2
FIREBASE_EMULATOR_HOST=
`;

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'release-config-'));

function writeEnvFile(content: string): string {
  const envPath = join(temporaryDirectory, '.env');
  writeFileSync(envPath, content);
  return envPath;
}

function verifyConfig(platform: string, envPath: string) {
  return spawnSync(
    process.execPath,
    ['scripts/verify-release-config.js', platform],
    {
      env: { ENVFILE: envPath },
      encoding: 'utf8',
    },
  );
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('a real project passes on iOS without a Maps key', () => {
  expect(verifyConfig('ios', writeEnvFile(FIREBASE_ENV)).status).toBe(0);
});

test('a real project with a Maps key passes on Android', () => {
  const envPath = writeEnvFile(
    `${FIREBASE_ENV}GOOGLE_MAPS_API_KEY=AIzaExample`,
  );

  expect(verifyConfig('android', envPath).status).toBe(0);
});

test.each([
  ['the file does not exist', () => join(temporaryDirectory, 'missing')],
  ['FIREBASE_PROJECT_ID is required', () => writeEnvFile('')],
  ['FIREBASE_EMULATOR_HOST must be empty', () => '.env.example'],
  ['FIREBASE_PROJECT_ID must not name a demo project', () => '.env.example'],
  ['FIREBASE_API_KEY must be', () => writeEnvFile('FIREBASE_API_KEY=emulator')],
  ['GOOGLE_MAPS_API_KEY must be', () => writeEnvFile(FIREBASE_ENV)],
])('an Android release fails with "%s"', (expectedMessage, getEnvPath) => {
  expect(verifyConfig('android', getEnvPath())).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
