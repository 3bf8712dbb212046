import type { Services } from '@coilpad/contracts';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, OverlayHost, ToastHost, useOverlayOpen } from './components';
import { useChosenTheme } from './features/settings';
import { LaunchGate } from './launch/LaunchGate';
import { AppNavigator } from './navigation/AppNavigator';
import { queryClient } from './services';
import { ThemeContext } from './theme';

export function App({ services }: { services: Services }): ReactNode {
  const theme = useChosenTheme();
  const covered = useOverlayOpen();
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeContext value={theme}>
              <StatusBar barStyle={theme.mode === 'dark' ? 'light-content' : 'dark-content'} />
              <ErrorBoundary name="Coilpad">
                <LaunchGate services={services}>
                  <View collapsable={false} aria-hidden={covered} style={styles.fill}>
                    <AppNavigator />
                  </View>
                  <OverlayHost />
                </LaunchGate>
              </ErrorBoundary>
              <ToastHost />
            </ThemeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
