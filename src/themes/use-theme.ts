import { createContext, useContext } from 'react';
import { THEMES, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
