import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '@/components';
import { type DeviceServices, DeviceServicesProvider } from '@/core/device';
import { createQueryClient } from '@/core/query/client';
import { ThemeProvider } from '@/theme';
import { createFakeDeviceServices } from '../fakes/deviceServices';

interface RenderOptions {
  services?: DeviceServices;
}

function createProviders({ services = createFakeDeviceServices() }: RenderOptions) {
  // An infinite gcTime schedules no timer that would outlive the test.
  const queryClient = createQueryClient(Number.POSITIVE_INFINITY);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <DeviceServicesProvider value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider preference="dark">
              <ToastProvider>
                <NavigationContainer>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </NavigationContainer>
              </ToastProvider>
            </ThemeProvider>
          </QueryClientProvider>
        </DeviceServicesProvider>
      </GestureHandlerRootView>
    );
  }
  return { wrapper: Providers, services, queryClient };
}

/** Renders `element` inside the app's providers, with fake device services and an empty cache. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { wrapper, ...context } = createProviders(options);
  return { ...render(element, { wrapper }), ...context };
}

export function renderHookWithProviders<Result>(hook: () => Result, options: RenderOptions = {}) {
  const { wrapper, ...context } = createProviders(options);
  return { ...renderHook(hook, { wrapper }), ...context };
}
