import { Theme } from '@radix-ui/themes';
import { type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { palettes, radii } from '@/theme/tokens';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

/** Follows the system's colour scheme, and exposes the app's tokens as `--sterna-*` variables. */
export function ConsoleTheme({ children }: { children: ReactNode }) {
  const scheme = useSyncExternalStore(subscribeToScheme, () =>
    darkSchemeQuery.matches ? 'dark' : 'light',
  );

  // They go on the root element, because dialogs and menus render outside this component's element.
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    for (const [name, color] of Object.entries(palettes[scheme])) {
      style.setProperty(`--sterna-${name}`, color);
    }
    for (const [name, radius] of Object.entries(radii)) {
      style.setProperty(`--sterna-radius-${name}`, `${radius}px`);
    }
  }, [scheme]);

  return (
    <Theme appearance={scheme} accentColor="teal" grayColor="slate" panelBackground="solid">
      {children}
    </Theme>
  );
}
