// npm run screenshots -- DIRECTORY [FILTER]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { closeBrowser, closePages } from '../../e2e/support/browser';
import { getChromiumPath } from '../launcher/find-executable';
import { runWithServices } from '../launcher/run-with-services';
import { builtPreview, emulators, mailInbox } from '../launcher/services';
import type { ScenarioContext, Scenarios } from './scenario';
import { createScenarioContext, VARIANTS } from './scenario-context';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

interface ScenarioRun {
  /** `AREA/SCENARIO/VARIANT`, which FILTER is matched against. */
  id: string;
  scenario: Scenarios[string];
  context: ScenarioContext;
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
  console.log(id);
  try {
    await scenario(context);
  } catch (error) {
    reportFailure(error);
    await context.capture(`${id.split('/')[1]}-failure`).catch(reportFailure);
  }
  await closePages().catch(reportFailure);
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
  for (const run of runs) {
    await runScenario(run);
  }
  await closeBrowser();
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
