import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOG_DIRECTORY, PROJECT_DIRECTORY } from './project-paths';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;
const LOG_TAIL_LINE_COUNT = 20;

interface BackgroundCommand {
  /** Also names its log file. */
  name: string;
  command: string;
  args: string[];
  env?: NodeJS.ProcessEnv;
  isReady: (log: string) => boolean | Promise<boolean>;
}

export type ProcessManager = ReturnType<typeof createProcessManager>;

/** Starts child processes and stops them all. `onCrash` runs when a ready one exits by itself. */
export function createProcessManager(onCrash: (error: Error) => void) {
  const children = new Set<ChildProcess>();
  let isStopping = false;

  // Each child leads its own process group, so Ctrl-C reaches it once, from `stopAll`.
  // On a second signal the Firebase CLI would exit and leave Java running.
  function spawnChild(
    command: string,
    args: string[],
    output: number | 'inherit',
    env?: NodeJS.ProcessEnv,
  ): ChildProcess {
    if (isStopping) {
      throw new Error(`${command} was not started: the launcher is stopping`);
    }
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: ['ignore', output, output],
      detached: true,
    });
    children.add(child);
    return child.on('close', () => children.delete(child));
  }

  /** Runs a command with the terminal as its output. Rejects unless it exits with 0. */
  async function runCommand(command: string, args: string[]): Promise<void> {
    const child = spawnChild(command, args, 'inherit');
    await once(child, 'close');
    if (child.exitCode !== 0) {
      throw new Error(`"${path.basename(command)} ${args.join(' ')}" failed.`);
    }
  }

  /** Starts a server with a log file as its output, and resolves once it is ready. */
  async function startInBackground(server: BackgroundCommand): Promise<void> {
    mkdirSync(LOG_DIRECTORY, { recursive: true });
    const logPath = path.join(LOG_DIRECTORY, `${server.name}.log`);
    const logFile = openSync(logPath, 'w');
    const child = spawnChild(server.command, server.args, logFile, server.env);
    closeSync(logFile);

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await server.isReady(readFileSync(logPath, 'utf8')))) {
      if (!children.has(child) || Date.now() > deadline) {
        throw createLogError(`${server.name} did not start`, logPath);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    child.on('close', () =>
      onCrash(createLogError(`${server.name} stopped`, logPath)),
    );
  }

  async function stopAll(): Promise<void> {
    isStopping = true;
    await Promise.all([...children].map(stopChild));
  }

  return { runCommand, startInBackground, stopAll };
}

async function stopChild(child: ChildProcess): Promise<void> {
  const closed = once(child, 'close');
  const timer = setTimeout(
    () => signalProcessGroup(child, 'SIGKILL'),
    STOP_TIMEOUT_MS,
  );
  signalProcessGroup(child, 'SIGINT');
  await closed;
  clearTimeout(timer);
}

function signalProcessGroup(child: ChildProcess, signal: NodeJS.Signals): void {
  const isRunning = child.exitCode === null && child.signalCode === null;
  if (child.pid !== undefined && isRunning) {
    process.kill(-child.pid, signal);
  }
}

function createLogError(summary: string, logPath: string): Error {
  const lines = readFileSync(logPath, 'utf8').trimEnd().split('\n');
  const tail = lines.slice(-LOG_TAIL_LINE_COUNT).join('\n');
  return new Error(`${summary}. The end of ${logPath}:\n${tail}`);
}
