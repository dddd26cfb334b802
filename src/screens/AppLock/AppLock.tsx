import { type ReactNode, useEffect } from 'react';
import { AppState, View } from 'react-native';
import { useIsSignedIn, usePreferences } from '@/stores';
import { recordAppState, useAppLockStore } from '@/stores/appLock';
import { AppLockScreen } from './AppLockScreen';

/** Covers `children` while the app is locked. They stay mounted, so the navigation state is kept. */
export function AppLock({ children }: { children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const isEnabled = usePreferences((preferences) => preferences.appLockTimeoutMs !== null);
  const isUnlocked = useAppLockStore((state) => state.isUnlocked);
  const isInBackground = useAppLockStore((state) => state.backgroundedAt !== null);
  // The cover is drawn on leaving, so that no frame shows a balance on return.
  const isCovered = isSignedIn && isEnabled && (!isUnlocked || isInBackground);

  useEffect(() => {
    // Android can recreate the activity, and so mount this after the app's return was reported.
    recordAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', recordAppState);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="z-0 flex-1">
        {children}
      </View>
      {isCovered && <AppLockScreen isInBackground={isInBackground} />}
    </>
  );
}
