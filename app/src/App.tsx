import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import type { DeviceAdapters } from './domain/deviceAdapters';
import { ErrorBoundary } from './presentation/components/common/ErrorBoundary';
import { ToastHost } from './presentation/components/common/ToastHost';
import { createAppState } from './presentation/createAppState';
import { DeviceAdaptersContext } from './presentation/hooks/useDeviceAdapters';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { ThemeProvider } from './presentation/theme/ThemeProvider';

export function App({
  deviceAdapters,
}: {
  deviceAdapters: DeviceAdapters;
}): React.JSX.Element {
  const [{ store, queryClient, persistOptions }] = useState(() =>
    createAppState(deviceAdapters),
  );

  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <ReduxProvider store={store}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </ReduxProvider>
    </DeviceAdaptersContext>
  );
}
