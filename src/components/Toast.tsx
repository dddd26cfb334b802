import { type ReactNode, useMemo, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ToastProvider as LibraryToastProvider,
  useToast as useLibraryToast,
} from 'react-native-toast-notifications';
import { toneIcons } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

type ToastTone = 'up' | 'down' | 'brand';

function Toast({ tone, message }: { tone: ToastTone; message: ReactNode }) {
  return (
    <View
      role="alert"
      className="mx-gutter mt-2 flex-row items-center gap-2.5 rounded-card border border-border bg-raised px-4 py-3"
    >
      <Icon icon={toneIcons[tone]} tone={tone} />
      <Text weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <LibraryToastProvider
      placement="top"
      offsetTop={insets.top}
      duration={TOAST_DURATION_MS}
      renderToast={({ data, message }) => <Toast tone={data.tone} message={message} />}
    >
      {children}
    </LibraryToastProvider>
  );
}

/** Returns stable functions that show a message at the top of the screen. */
export function useToast() {
  // The library fills its context only after the first render, so the latest value is read on use.
  const libraryToast = useLibraryToast();
  const latestToast = useRef(libraryToast);
  latestToast.current = libraryToast;

  return useMemo(() => {
    const createShow = (tone: ToastTone) => (message: string) => {
      latestToast.current.show(message, { data: { tone } });
      AccessibilityInfo.announceForAccessibility(message);
    };
    return {
      showSuccess: createShow('up'),
      showError: createShow('down'),
      showInfo: createShow('brand'),
    };
  }, []);
}
