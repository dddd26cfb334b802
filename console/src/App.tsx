import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { BrowserRouter } from 'react-router';
import logoUrl from '@/assets/logo.svg';
import { onSessionEnd, useIsSignedIn } from '@/stores/session';
import { SessionGate } from './session/SessionGate';
import { SignInPage } from './session/SignInPage';
import { ConsoleTheme } from './shell/ConsoleTheme';
import { Shell } from './shell/Shell';

const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once: a paused mutation would run long after the click.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

onSessionEnd(() => queryClient.clear());

export function App() {
  const isSignedIn = useIsSignedIn();
  return (
    <ConsoleTheme>
      <link rel="icon" href={logoUrl} />
      <QueryClientProvider client={queryClient}>
        <BrowserRouter basename="/console">
          {isSignedIn ? (
            <SessionGate>
              <Shell />
            </SessionGate>
          ) : (
            <SignInPage />
          )}
        </BrowserRouter>
      </QueryClientProvider>
    </ConsoleTheme>
  );
}
