import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { Stack } from './Stack';

/** A themed navigation container with one native stack. `children` are its screens. */
export function StackContainer({
  children,
}: PropsWithChildren): React.JSX.Element {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
