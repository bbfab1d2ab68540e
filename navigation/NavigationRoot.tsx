import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../context/ThemeContext';
import type { RootStackParamList } from './types';

interface NavigationRootProps {
  queryClient: QueryClient;
  children: ReactNode;
}

export function NavigationRoot({ queryClient, children }: NavigationRootProps): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer theme={navigationTheme} linking={LINKING}>
        {children}
      </NavigationContainer>
    </QueryClientProvider>
  );
}

/** The workout notification opens stillmile://live. Any other link only opens the app. */
const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['stillmile://'],
  config: { initialRouteName: 'Tabs', screens: { LiveSession: 'live' } },
  getPathFromState: () => '/',
};
