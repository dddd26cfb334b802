import './global.css';
import '@/core/polyfills';
import '@/core/i18n';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '@/components';
import { type DeviceServices, DeviceServicesProvider, useDeviceServices } from '@/core/device';
import { queryClient } from '@/core/query/client';
import { persistOptions } from '@/core/query/persistence';
import { useConnectivityMonitor } from '@/core/sync/useConnectivityMonitor';
import { useStartup } from '@/core/sync/useStartup';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { linking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppLock } from '@/screens/AppLock/AppLock';
import { usePreferences } from '@/stores';
import { ThemeProvider, useNavigationTheme } from '@/theme';

interface AppProps {
  services: DeviceServices;
  /** The origin of the Sterna server, such as `https://api.example.com`. */
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps) {
  const isReady = useStartup(services, apiUrl);
  const theme = usePreferences((preferences) => preferences.theme);
  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesProvider value={services}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <ThemeProvider preference={theme}>
                <AppLock>
                  <ToastProvider>
                    <CrashBoundary>
                      <Navigation />
                    </CrashBoundary>
                  </ToastProvider>
                </AppLock>
                <services.PrivacyCover />
              </ThemeProvider>
            </PersistQueryClientProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Navigation() {
  const { system } = useDeviceServices();
  const theme = useNavigationTheme();
  const isRestoringCache = useIsRestoring();
  useConnectivityMonitor();
  // The tabs depend on the cached user, and the stream must not invalidate an empty cache.
  if (isRestoringCache) {
    return null;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={system.hideSplashScreen}
    >
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
