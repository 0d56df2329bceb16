import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { assertNoProblems, runCommand, type Platform } from './run-command';

const SHIPPED_PATH_PATTERN =
  /^(index\.js$|App\.tsx$|app\.json$|(src|domain|node_modules)\/)/;
const TEST_PATH_PATTERN = /^(src|domain)\/.*(\.test\.|test-support\/)/;

const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle, inspects its source map and compiles it with Hermes. */
export function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode leave minification to Hermes too.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assertNoProblems(
    'The bundle contains files that must not ship',
    findUnshippedPaths(sourcePaths),
  );
  assertSingleFirebaseApp(sourcePaths);
  runCommand(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

/** `sourcePaths` are relative to the project root. */
export function findUnshippedPaths(sourcePaths: string[]): string[] {
  return sourcePaths.filter(
    path => !SHIPPED_PATH_PATTERN.test(path) || TEST_PATH_PATTERN.test(path),
  );
}

/** With two copies, Auth and Firestore register in different apps and requests carry no user. */
export function assertSingleFirebaseApp(sourcePaths: string[]): void {
  const appPaths = sourcePaths.filter(path =>
    path.includes('node_modules/@firebase/app/dist/'),
  );
  if (appPaths.length !== 1) {
    throw new Error(
      `Expected one @firebase/app build, found ${appPaths.length}:\n${appPaths.join('\n')}`,
    );
  }
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // The prelude is Metro's own, and has no file.
  return sources
    .filter(source => source !== '__prelude__')
    .map(source => relative('.', source));
}
