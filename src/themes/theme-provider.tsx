import type { JSX, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES, type ThemePreference } from './tokens';
import { ThemeContext } from './use-theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): JSX.Element {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
