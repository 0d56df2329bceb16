import { MantineProvider } from '@mantine/core';
import type { JSX, PropsWithChildren } from 'react';
import { usePanelTheme } from '../hooks/use-panel-theme';
import { resolveCssVariables } from './css-variables';
import { mantineTheme } from './mantine-theme';

export function PanelThemeProvider({
  children,
}: PropsWithChildren): JSX.Element {
  return (
    <MantineProvider
      theme={mantineTheme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme={usePanelTheme().scheme}
    >
      {children}
    </MantineProvider>
  );
}
