import { existsSync } from 'node:fs';
import packageJson from '../../package.json';
import {
  assertNoProblems,
  PLATFORMS,
  runCommand,
  type Platform,
} from './run-command';

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: Record<Platform, object | null> } | undefined
  >;
}

/** Every dependency with an Android library must be linked on both platforms. */
export function checkAutolinking(): void {
  const { dependencies } = JSON.parse(
    runCommand('npx', ['react-native', 'config']),
  ) as ReactNativeConfig;
  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    name => existsSync(`node_modules/${name}/android/src`),
  );

  assertNoProblems(
    'Native libraries are not linked',
    nativePackageNames.flatMap(name =>
      PLATFORMS.filter(
        platform => !dependencies[name]?.platforms[platform],
      ).map(platform => `${name} on ${platform}`),
    ),
  );
}
