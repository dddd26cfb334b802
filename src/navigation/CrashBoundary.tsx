import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ErrorState } from '@/components';
import { useDeviceServices } from '@/core/device';

/** Offers a restart of the screens after a failed render, which would otherwise close the app. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { system } = useDeviceServices();
  const queryClient = useQueryClient();

  return (
    <ErrorBoundary
      FallbackComponent={CrashNotice}
      onError={() => system.hideSplashScreen()}
      // Cached data may be the cause, and would fail the next render too.
      onReset={() => queryClient.removeQueries()}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 px-gutter">
      <ErrorState onRetry={() => resetErrorBoundary()} />
    </View>
  );
}
