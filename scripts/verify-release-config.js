// Usage: node scripts/verify-release-config.js android|ios
// Gradle and Xcode run this before a release build, which fails unless the
// file that react-native-config reads names a real Firebase project.
const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { parseEnv } = require('node:util');

const FIREBASE_KEYS = [
  'FIREBASE_PROJECT_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_FUNCTIONS_REGION',
];
const GOOGLE_API_KEY_PREFIX = 'AIza';

function findProblems(envPath, platform) {
  if (!existsSync(envPath)) {
    return ['the file does not exist'];
  }
  const env = parseEnv(readFileSync(envPath, 'utf8'));
  const problems = FIREBASE_KEYS.filter(key => !env[key]).map(
    key => `${key} is required`,
  );
  if (env.FIREBASE_EMULATOR_HOST) {
    problems.push('FIREBASE_EMULATOR_HOST must be empty');
  }
  if (env.FIREBASE_PROJECT_ID?.startsWith('demo-')) {
    problems.push('FIREBASE_PROJECT_ID must not name a demo project');
  }
  if (env.FIREBASE_API_KEY && !isGoogleApiKey(env.FIREBASE_API_KEY)) {
    problems.push('FIREBASE_API_KEY must be a Google API key');
  }
  if (platform === 'android' && !isGoogleApiKey(env.GOOGLE_MAPS_API_KEY)) {
    problems.push('GOOGLE_MAPS_API_KEY must be a Google API key');
  }
  return problems;
}

function isGoogleApiKey(value = '') {
  return value.startsWith(GOOGLE_API_KEY_PREFIX);
}

const envPath = resolve(__dirname, '..', process.env.ENVFILE || '.env');
const problems = findProblems(envPath, process.argv[2]);
for (const problem of problems) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${envPath}: ${problem}. See docs/phone-release.md.`);
}
process.exitCode = problems.length === 0 ? 0 : 1;
