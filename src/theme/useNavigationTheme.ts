import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';
import { fontFamilies } from './tokens';

// Each weight is a font file of its own, so `fontWeight` must not embolden it again.
const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts,
      colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.down,
      },
    }),
    [scheme, colors],
  );
}
