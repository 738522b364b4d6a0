import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { categoryTints, fixedColors, palettes, type Colors, type ColorScheme } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  categoryTints: typeof categoryTints.light;
  /** The style that defines the variables behind NativeWind's colour classes. */
  variables: ReturnType<typeof vars>;
}

function createTheme(scheme: ColorScheme): Theme {
  const palette = palettes[scheme];
  const variables = Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]);
  return {
    scheme,
    colors: { ...palette, ...fixedColors },
    categoryTints: categoryTints[scheme],
    variables: vars(Object.fromEntries(variables)),
  };
}

const themes = { light: createTheme('light'), dark: createTheme('dark') };
const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Overrides the system's scheme for `children`. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  className = 'flex-1',
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[scheme ?? systemScheme];
  return (
    <ThemeContext value={theme}>
      <View className={className} style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
