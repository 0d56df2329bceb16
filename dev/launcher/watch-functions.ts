import { watch } from 'node:fs';
import path from 'node:path';
import type { ProcessManager } from './child-processes';
import { buildFunctions } from './emulators';
import { PROJECT_DIRECTORY } from './project-paths';

const SOURCE_DIRECTORIES = ['functions/src', 'domain'];
const DEBOUNCE_MS = 300;

/** Rebuilds the functions when their source changes. The emulator then loads the new bundle. */
export function watchFunctions(processes: ProcessManager): void {
  let timer: NodeJS.Timeout | undefined;

  function rebuildFunctions(): void {
    buildFunctions(processes).then(
      () => console.log('Rebuilt the functions.'),
      () => console.error('The emulator keeps the previous functions.'),
    );
  }

  for (const directory of SOURCE_DIRECTORIES) {
    watch(path.join(PROJECT_DIRECTORY, directory), { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(rebuildFunctions, DEBOUNCE_MS);
    });
  }
}
