import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { APP_NAME } from '@/constants';
import { useAdapters } from '@/context/ServicesContext';
import { colors } from '@/theme';

import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

interface AppNavigationProps {
  /** Called once the first screen is mounted. */
  onReady(): void;
}

export function AppNavigation({ onReady }: AppNavigationProps): ReactElement {
  const { notifier, quickActions } = useAdapters();
  const linking = useMemo(() => createLinking([notifier, quickActions]), [notifier, quickActions]);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={onReady}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
