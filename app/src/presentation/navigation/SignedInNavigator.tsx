import { QueryError } from '../components/common/QueryBoundary';
import { CenteredPage } from '../components/layout/CenteredPage';
import { LaunchPage } from '../components/layout/LaunchPage';
import { CurrentUserContext, useCurrentUserQuery } from '../hooks/useAccount';
import { StudioContext, useStudioQuery } from '../hooks/useStudio';
import { useStoreSelector } from '../redux/store';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { clientScreens } from './clientScreens';
import { ClientTabs } from './ClientTabs';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';
import { staffScreens } from './staffScreens';
import { StaffTabs } from './StaffTabs';

/** Provides the user and the studio, from the cache or the server, to every screen behind sign-in. */
export function SignedInNavigator(): React.JSX.Element {
  const userQuery = useCurrentUserQuery();
  const studioQuery = useStudioQuery();
  const mode = useStoreSelector(state => state.mode);
  const user = userQuery.data;
  const studio = studioQuery.data;

  if (!user || !studio) {
    const pendingQuery = user ? studioQuery : userQuery;
    return pendingQuery.error ? (
      <CenteredPage>
        <QueryError query={pendingQuery} />
      </CenteredPage>
    ) : (
      <LaunchPage />
    );
  }

  return (
    <CurrentUserContext value={user}>
      <StudioContext value={studio}>
        <StackContainer>
          {user.profileComplete ? (
            <>
              {user.role === 'staff' && mode === 'staff' ? (
                <Stack.Screen name="StaffTabs" component={StaffTabs} />
              ) : (
                <Stack.Screen name="ClientTabs" component={ClientTabs} />
              )}
              {clientScreens}
              {user.role === 'staff' && staffScreens}
            </>
          ) : (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
        </StackContainer>
      </StudioContext>
    </CurrentUserContext>
  );
}
