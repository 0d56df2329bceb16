// A Jest setup file for `npm test`. The emulator scans a whole collection for each
// query, so documents from earlier test files would slow down the later ones.
import { EMULATOR_ADDRESSES, PROJECT_ID } from '../emulators/emulator-config';
import { waitUntil } from '../fixtures/wait-until';

const { host, firestorePort } = EMULATOR_ADDRESSES;
const DOCUMENTS_URL = `http://${host}:${firestorePort}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

// A trigger from the previous file may still hold a lock, which fails the request.
beforeAll(() =>
  waitUntil(async () => {
    const response = await fetch(DOCUMENTS_URL, { method: 'DELETE' });
    if (!response.ok) {
      throw new Error(`Clearing Firestore failed: ${await response.text()}`);
    }
  }),
);
