// npm run dev
import {
  INBOX_URL,
  LOCAL_HOST,
  METRO_PORT,
  PREVIEW_URL,
  WEB_PANEL_URL,
} from '../addresses';
import { DEMO_LOGINS } from '../demo/demo-people';
import { keepDemoMoving } from '../demo/keep-demo-moving';
import { prepareDemo } from '../demo/prepare-demo';
import { TEST_PASSWORD } from '../fixtures/document-builders';
import { LOG_DIRECTORY } from './project-paths';
import { runWithServices } from './run-with-services';
import { emulators, livePreview, mailInbox, metro } from './services';
import { watchFunctions } from './watch-functions';

const LOGIN_LINES = DEMO_LOGINS.map(
  ({ email, description }) => `  ${email.padEnd(26)}${description}`,
);

const INSTRUCTIONS = `
Dayrounds is running. Ctrl-C stops everything.

  Phone preview    ${PREVIEW_URL}
  Web admin panel  ${WEB_PANEL_URL}
  Mail inbox       ${INBOX_URL}
  Metro            http://${LOCAL_HOST}:${METRO_PORT}
  Logs             ${LOG_DIRECTORY}

Test logins, with the password ${TEST_PASSWORD}:

${LOGIN_LINES.join('\n')}
`;

runWithServices(
  { services: [emulators, mailInbox, livePreview, metro] },
  async processes => {
    console.log('Seeding the demo organisation…');
    await prepareDemo();
    watchFunctions(processes);
    console.log(INSTRUCTIONS);
    await keepDemoMoving();
  },
);
