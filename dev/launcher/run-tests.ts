// npm test [-- JEST_ARGUMENTS]
import { availableParallelism } from 'node:os';
import { checkIndexes } from '../indexes/check-indexes';
import { getChromiumPath } from './find-executable';
import { getPackageCommand } from './project-paths';
import { runWithServices } from './run-with-services';
import { builtPreview, emulators, mailInbox } from './services';

// A worker shares the cores with its Chromium and with the emulators.
const WORKER_COUNT = availableParallelism() >= 8 ? 4 : 2;
const WORKER_OPTION_PATTERN = /^(-i|-w|--runInBand|--maxWorkers)/;

const jestArguments = process.argv.slice(2);
if (!jestArguments.some(argument => WORKER_OPTION_PATTERN.test(argument))) {
  jestArguments.unshift(`--maxWorkers=${WORKER_COUNT}`);
}

runWithServices(
  {
    services: [emulators, mailInbox, builtPreview],
    checkPrerequisites: getChromiumPath,
  },
  async processes => {
    await processes.runCommand(getPackageCommand('jest'), jestArguments);
    console.log(await checkIndexes());
  },
);
