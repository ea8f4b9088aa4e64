import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';
import { useStoreSelector } from '../redux/store';
import { type Theme, themes } from './themes';

export const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  children,
}: PropsWithChildren): React.JSX.Element {
  const preference = useStoreSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeContext
      value={themes[preference === 'system' ? systemScheme : preference]}
    >
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
