import { createContext, useContext } from 'react';
import type { SessionService } from '../../../src/services/session/session-contract';
import type { BaseMap } from '../app/panel-config';

interface Panel {
  session: SessionService;
  baseMap: BaseMap | null;
}

export const PanelContext = createContext<Panel | null>(null);

export function usePanel(): Panel {
  const panel = useContext(PanelContext);
  if (panel === null) {
    throw new Error('usePanel requires a PanelContext provider');
  }
  return panel;
}
