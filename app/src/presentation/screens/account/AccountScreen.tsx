import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { AccountSummary } from '../../components/account/AccountSummary';
import { AppearanceRow } from '../../components/account/AppearanceRow';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../hooks/useAccount';
import { modeSelected } from '../../redux/modeSlice';
import { useStoreDispatch } from '../../redux/store';

export function AccountScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { role } = useCurrentUser();

  return (
    <Screen title="Account" isRefreshable>
      <AccountSummary />
      {role === 'staff' && (
        <Button
          label="Switch to staff mode"
          variant="secondary"
          icon={ArrowLeftRight}
          onPress={() => dispatch(modeSelected('staff'))}
        />
      )}
      <RowGroup>
        <ListRow
          icon={UserRound}
          title="Edit profile"
          onPress={() => navigation.navigate('ProfileForm')}
        />
        <ListRow
          icon={Users}
          title="Family"
          onPress={() => navigation.navigate('Family')}
        />
        <ListRow
          icon={KeyRound}
          title="Sign-in details"
          onPress={() => navigation.navigate('SignInDetails')}
        />
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <AppearanceRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={MapPin}
          title="The studio"
          onPress={() => navigation.navigate('Studio')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
