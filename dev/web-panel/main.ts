// The counterpart of web/src/main.ts, with the emulators and the demo town.
import { browserLocalPersistence } from 'firebase/auth';
import type { CoreRuntime } from '../../src/runtime/core-runtime';
import { THEMES } from '../../src/themes/tokens';
import type { BaseMap } from '../../web/src/app/panel-config';
import { startPanel } from '../../web/src/app/start-panel';
import { getEmulatorConfig } from '../emulators/emulator-config';
import { createTownStyle } from './town-style';

declare global {
  interface Window {
    /** How Playwright signs in without the form. */
    webPanel: CoreRuntime;
  }
}

/** `?baseMap=none` shows the panel without a base map, and `?baseMap=URL` with that style. */
function chooseBaseMap(choice: string | null): BaseMap | null {
  if (choice === null) {
    return {
      light: createTownStyle(THEMES.light),
      dark: createTownStyle(THEMES.dark),
    };
  }
  return choice === 'none' ? null : { light: choice, dark: choice };
}

window.webPanel = startPanel({
  firebase: getEmulatorConfig(browserLocalPersistence),
  baseMap: chooseBaseMap(
    new URLSearchParams(window.location.search).get('baseMap'),
  ),
});
