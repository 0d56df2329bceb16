import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ID } from '../emulators/emulator-config';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'web-panel-'));
const assetDirectory = path.join(outputDirectory, 'assets');

function readAssets(extension: string): string[] {
  return readdirSync(assetDirectory)
    .filter(name => name.endsWith(extension))
    .map(name => readFileSync(path.join(assetDirectory, name), 'utf8'));
}

/** The bundled modules, relative to the repository. */
function listSources(): string[] {
  return readAssets('.js.map')
    .flatMap(json => JSON.parse(json).sources)
    .map(source =>
      path.relative(ROOT_DIRECTORY, path.resolve(assetDirectory, source)),
    );
}

beforeAll(async () => {
  await promisify(execFile)(
    'npm',
    ['run', 'build:web', '--', '--sourcemap', '--outDir', outputDirectory],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        VITE_FIREBASE_PROJECT_ID: 'acme',
        VITE_FIREBASE_API_KEY: 'key',
        VITE_FIREBASE_FUNCTIONS_REGION: 'europe-west2',
      },
    },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the build has no module from dev/, the server, the phone’s screens or React Native', () => {
  const sources = listSources();
  const forbiddenSource =
    /^(dev|e2e|functions|src\/(screens|components|native))\/|react-native/;

  expect(sources).toContain('web/src/main.ts');
  expect(sources.filter(source => forbiddenSource.test(source))).toEqual([]);
});

test('the build does not name the emulator project', () => {
  expect(
    readAssets('.js').filter(code => code.includes(PROJECT_ID)),
  ).toHaveLength(0);
});

test('the page loads its assets by relative URLs', () => {
  const html = readFileSync(path.join(outputDirectory, 'index.html'), 'utf8');

  expect(html).toContain('src="./assets/');
  expect(html).not.toMatch(/(src|href)="(\/|http)/);
});
