import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the standard output. Throws with both outputs when the command fails. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error !== undefined) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`${command} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function assertNoProblems(
  description: string,
  problems: string[],
): void {
  if (problems.length > 0) {
    throw new Error(`${description}:\n${problems.join('\n')}`);
  }
}
