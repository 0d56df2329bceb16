import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { getEmulatorConfig } from '../../dev/emulators/emulator-config';
import { parseProjectConfig } from './project-config';

const exampleEnv = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example reaches the emulators that the dev command starts', () => {
  expect(parseProjectConfig(exampleEnv)).toEqual(getEmulatorConfig(undefined));
});

test('an empty emulator host selects the real project', () => {
  const env = { ...exampleEnv, FIREBASE_EMULATOR_HOST: '' };

  expect(parseProjectConfig(env).emulators).toBeNull();
});

test('a build without .env names the missing key', () => {
  expect(() => parseProjectConfig({})).toThrow(
    'FIREBASE_PROJECT_ID is missing from .env',
  );
});

test('a port that is not a number is named', () => {
  const env = { ...exampleEnv, FIREBASE_AUTH_EMULATOR_PORT: 'auth' };

  expect(() => parseProjectConfig(env)).toThrow('FIREBASE_AUTH_EMULATOR_PORT');
});
