import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/Adapters';
import { AppContent } from '@/components/app/AppContent';
import { StartupFailure } from '@/components/app/StartupFailure';
import { useStartup } from '@/hooks/useStartup';
import { colors } from '@/theme';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  const startup = useStartup(adapters);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {startup.status === 'ready' && <AppContent services={startup.services} />}
        {startup.status === 'failed' && <StartupFailure onRetry={startup.retryStartup} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
