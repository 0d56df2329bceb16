import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');
export const LOG_DIRECTORY = path.join(CACHE_DIRECTORY, 'logs');

/** The path of an installed package's command. */
export function getPackageCommand(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', name);
}
