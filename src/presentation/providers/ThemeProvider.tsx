import type { FC, PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { ThemeContext, themes } from '../theme';

export const ThemeProvider: FC<PropsWithChildren> = ({ children }) => {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};
