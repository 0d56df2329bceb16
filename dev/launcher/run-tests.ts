// npm test [-- JEST_ARGUMENTS]
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { checkIndexes } from '../indexes/check-indexes';
import type { ProcessManager } from './child-processes';
import { getChromiumPath } from './find-executable';
import { getPackageCommand } from './project-paths';
import { runWithServices } from './run-with-services';
import { builtPreview, emulators, mailInbox } from './services';

const JEST_COMMAND = getPackageCommand('jest');

const UNIT_OPTIONS = ['--selectProjects', 'unit', 'react-native'];

// In the emulator, a query in a transaction locks its whole collection, so test files
// cannot run side by side. The memory limit restarts the one worker between files.
const EMULATOR_OPTIONS = [
  '--maxWorkers=1',
  '--workerIdleMemoryLimit=1GB',
  `--setupFilesAfterEnv=${path.join(__dirname, 'clear-firestore.ts')}`,
  ...['--selectProjects', 'emulator', 'browser'],
];

function hasMatchingTests(jestArguments: string[]): boolean {
  const json = execFileSync(
    JEST_COMMAND,
    [...jestArguments, '--listTests', '--json'],
    { encoding: 'utf8' },
  );
  return (JSON.parse(json) as string[]).length > 0;
}

async function runTests(processes: ProcessManager): Promise<void> {
  const userArguments = process.argv.slice(2);
  const runs = [UNIT_OPTIONS, EMULATOR_OPTIONS]
    .map(options => [...userArguments, ...options])
    .filter(hasMatchingTests);
  if (runs.length === 0) {
    throw new Error(`No test matches "${userArguments.join(' ')}".`);
  }
  for (const jestArguments of runs) {
    await processes.runCommand(JEST_COMMAND, jestArguments);
  }
  const isWholeSuite = userArguments.length === 0;
  console.log(await checkIndexes({ requiresQueries: isWholeSuite }));
}

runWithServices(
  {
    services: [emulators, mailInbox, builtPreview],
    checkPrerequisites: getChromiumPath,
  },
  runTests,
);
