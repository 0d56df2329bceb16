import { parsePanelConfig } from './app/panel-config';
import { startPanel } from './app/start-panel';

startPanel(parsePanelConfig(import.meta.env));
