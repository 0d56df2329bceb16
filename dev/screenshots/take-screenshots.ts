// npm run screenshots -- DIRECTORY [FILTER]
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { SECOND_MS } from '../../domain/time/durations';
import { closeBrowser, closePages } from '../../e2e/support/browser';
import { getChromiumPath } from '../launcher/find-executable';
import { runWithServices } from '../launcher/run-with-services';
import { builtPreview, emulators, mailInbox } from '../launcher/services';
import type { Scenarios } from './scenario';
import { createScenarioContext } from './scenario-context';
import { VARIANTS } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** A scenario keeps about one core busy. Above four, the emulator is the limit. */
const WORKER_COUNT = Math.min(4, availableParallelism());

interface ScenarioRun {
  /** `AREA/SCENARIO/VARIANT`, which FILTER is matched against. */
  id: string;
  scenario: Scenarios[string];
  context: ReturnType<typeof createScenarioContext>;
}

async function listRuns(outputDirectory: string): Promise<ScenarioRun[]> {
  const runs = readdirSync(SCENARIO_DIRECTORY).map(async fileName => {
    const area = path.parse(fileName).name;
    const { scenarios } = (await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    )) as { scenarios: Scenarios };
    return Object.entries(scenarios).flatMap(([name, scenario]) =>
      VARIANTS.map(variant => ({
        id: `${area}/${name}/${variant.name}`,
        scenario,
        context: createScenarioContext(outputDirectory, area, variant),
      })),
    );
  });
  return (await Promise.all(runs)).flat();
}

/** A failure is reported with a capture of the page, and the other scenarios still run. */
async function runScenario({ id, scenario, context }: ScenarioRun) {
  const reportFailure = (error: unknown) => {
    console.error(`${id} failed:`, error);
    process.exitCode = 1;
  };
  const startTime = Date.now();
  try {
    await scenario(context);
  } catch (error) {
    reportFailure(error);
    await context.capture(`${id.split('/')[1]}-failure`).catch(reportFailure);
  }
  await context.closePages().catch(reportFailure);
  console.log(`${id} (${((Date.now() - startTime) / SECOND_MS).toFixed(1)} s)`);
}

async function runInParallel(runs: ScenarioRun[]): Promise<void> {
  // The workers share one iterator, so each run goes to the first that is free.
  const pendingRuns = runs.values();
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    for (const run of pendingRuns) {
      await runScenario(run);
    }
  });
  await Promise.all(workers);
}

async function takeScreenshots(directory: string, filter: string) {
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  const pattern = new RegExp(filter);
  const runs = (await listRuns(outputDirectory)).filter(({ id }) =>
    pattern.test(id),
  );
  if (runs.length === 0) {
    throw new Error(`No AREA/SCENARIO/VARIANT matches FILTER "${filter}".`);
  }
  await runInParallel(runs);
  // A page that failed while it opened belongs to no scenario's context.
  await closePages().finally(closeBrowser);
  console.log(`Saved in ${outputDirectory}`);
}

const [directory, filter = ''] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: npm run screenshots -- DIRECTORY [FILTER]');
  process.exit(2);
}
runWithServices(
  {
    services: [emulators, mailInbox, builtPreview],
    reusesRunningServices: true,
    checkPrerequisites: getChromiumPath,
  },
  () => takeScreenshots(directory, filter),
);
