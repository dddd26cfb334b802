import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { type ColorScheme, getColorVariables, type Palette, palettes } from './tokens';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

const variableStyles = {
  dark: vars(getColorVariables('dark')),
  light: vars(getColorVariables('light')),
};

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext.Provider value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1 bg-background" style={variableStyles[scheme]}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

/** Returns the active colours, for props that take no `className`, such as those of SVG. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
