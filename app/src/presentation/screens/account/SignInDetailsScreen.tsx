import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Caption } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnection';
import { useStudio } from '../../hooks/useStudio';
import type { StackScreenProps } from '../../navigation/routes';

export function SignInDetailsScreen({
  navigation,
}: StackScreenProps<'SignInDetails'>): React.JSX.Element {
  const { email, signInPhone } = useCurrentUser();
  const { signInChannels } = useStudio();
  const isOffline = useIsOffline();

  return (
    <Screen
      title="Sign-in details"
      subtitle="Where we can send your sign-in code."
    >
      <RowGroup>
        <ListRow
          icon={Mail}
          title="E-mail address"
          subtitle={email ?? 'Add one'}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('IdentifierChange', { channel: 'email' })
          }
        />
        {signInChannels.includes('phone') && (
          <ListRow
            icon={Smartphone}
            title="Phone number"
            subtitle={signInPhone ? formatPhoneNumber(signInPhone) : 'Add one'}
            disabled={isOffline}
            onPress={() =>
              navigation.navigate('IdentifierChange', { channel: 'phone' })
            }
          />
        )}
      </RowGroup>
      <Caption>
        To keep your account safe, a change takes two codes and signs you out on
        your other phones.
      </Caption>
    </Screen>
  );
}
