import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(...CHROMIUM_NAMES);
  if (chromiumPath === undefined || !existsSync(chromiumPath)) {
    throw new Error(
      `Chromium was not found. Put one of ${CHROMIUM_NAMES.join(', ')} on PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}
