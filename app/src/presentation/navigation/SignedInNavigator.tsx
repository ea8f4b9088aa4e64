import { QueryError } from '../components/common/QueryBoundary';
import { CenteredPage } from '../components/layout/CenteredPage';
import { LaunchPage } from '../components/layout/LaunchPage';
import { CurrentUserContext, useCurrentUserQuery } from '../hooks/useAccount';
import { StudioContext, useStudioQuery } from '../hooks/useStudio';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { clientScreens } from './clientScreens';
import { ClientTabs } from './ClientTabs';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';

/** Provides the user and the studio, from the cache or the server, to every screen behind sign-in. */
export function SignedInNavigator(): React.JSX.Element {
  const userQuery = useCurrentUserQuery();
  const studioQuery = useStudioQuery();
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
              <Stack.Screen name="ClientTabs" component={ClientTabs} />
              {clientScreens}
            </>
          ) : (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
        </StackContainer>
      </StudioContext>
    </CurrentUserContext>
  );
}
