import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { LaunchPage } from '../components/layout/LaunchPage';
import { useConnectionMonitor } from '../hooks/useConnection';
import { restoreAuthentication } from '../redux/authenticationThunks';
import { restorePreferences } from '../redux/preferencesThunks';
import { useStoreDispatch, useStoreSelector } from '../redux/store';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useTheme } from '../theme/ThemeProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';

export function RootNavigator(): React.JSX.Element {
  const dispatch = useStoreDispatch();
  const { colorScheme } = useTheme();
  const status = useStoreSelector(state => state.authentication.status);
  const isRestoringCache = useIsRestoring();
  useConnectionMonitor();

  useEffect(() => {
    if (!isRestoringCache) {
      dispatch(restorePreferences());
      dispatch(restoreAuthentication());
    }
  }, [dispatch, isRestoringCache]);

  return (
    <>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {status === 'restoring' && <LaunchPage />}
      {status === 'signedIn' && <SignedInNavigator />}
      {status === 'signedOut' && (
        <StackContainer>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </StackContainer>
      )}
    </>
  );
}
