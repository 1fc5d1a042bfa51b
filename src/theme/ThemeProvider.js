import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from './paperTheme.js';
import { themes } from './themes.js';

const ThemeContext = createContext(themes.light);

/** @param {{appearance?: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? themes.dark : themes.light;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
