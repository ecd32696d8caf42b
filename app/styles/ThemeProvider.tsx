import type {PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from './themes';
import {ThemeContext} from './useTheme';

export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
