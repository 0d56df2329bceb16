import { constants } from 'node:os';
import { createProcessManager, type ProcessManager } from './child-processes';
import { checkPortsAreFree, isPortInUse } from './ports';
import type { Service } from './services';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface LaunchOptions {
  services: Service[];
  /** Uses a service that is already listening, where the default is to report its port as taken. */
  reusesRunningServices?: boolean;
  /** Runs before anything starts, and throws when the task cannot run. */
  checkPrerequisites?: () => unknown;
}

/**
 * The main function of a command. It starts the services, runs `task`, stops
 * what it started and exits the process. A signal or an error also ends it.
 */
export function runWithServices(
  options: LaunchOptions,
  task: (processes: ProcessManager) => Promise<void>,
): void {
  const processes = createProcessManager(exitWithError);
  let isExiting = false;

  function exitProcess(exitCode?: number): void {
    if (!isExiting) {
      isExiting = true;
      process.exitCode = exitCode ?? process.exitCode;
      void processes.stopAll().finally(() => process.exit());
    }
  }

  function exitWithError(error: unknown): void {
    if (!isExiting) {
      console.error(error instanceof Error ? error.message : error);
      exitProcess(1);
    }
  }

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitProcess(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', error => exitWithError(error.stack));

  startServices(options, processes)
    .then(() => (isExiting ? undefined : task(processes)))
    .then(() => exitProcess(), exitWithError);
}

async function startServices(
  { services, reusesRunningServices, checkPrerequisites }: LaunchOptions,
  processes: ProcessManager,
): Promise<void> {
  checkPrerequisites?.();
  const stoppedServices: Service[] = [];
  for (const service of services) {
    if (!(reusesRunningServices && (await isRunning(service)))) {
      service.checkPrerequisites?.();
      stoppedServices.push(service);
    }
  }

  const ports = stoppedServices.flatMap(({ ports }) => Object.entries(ports));
  await checkPortsAreFree(Object.fromEntries(ports));
  if (ports.length > 0) {
    console.log(`Starting ${ports.map(([name]) => name).join(', ')}…`);
  }
  await Promise.all(stoppedServices.map(service => service.start(processes)));
}

async function isRunning({ ports }: Service): Promise<boolean> {
  const results = await Promise.all(Object.values(ports).map(isPortInUse));
  return results.every(Boolean);
}
