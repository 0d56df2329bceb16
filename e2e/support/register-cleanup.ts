import { closeConnections } from '../../dev/emulators/emulator-clients';
import { closeBrowser, closePages } from './browser';

/** Call it once at the top of a browser test file. */
export function registerBrowserCleanup(): void {
  afterEach(() => closePages());
  afterAll(() => Promise.all([closeBrowser(), closeConnections()]));
}
