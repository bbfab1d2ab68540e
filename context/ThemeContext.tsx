import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useStore(useServices().preferences.store, (state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
