import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { AppearanceRow } from '../../../components/account/AppearanceRow';
import { SignOutRow } from '../../../components/account/SignOutRow';
import { Button } from '../../../components/common/Button';
import { RowGroup } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useStudio } from '../../../hooks/useStudio';
import { modeSelected } from '../../../redux/modeSlice';
import { useStoreDispatch } from '../../../redux/store';

export function MoreScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { isAdmin } = useCurrentUser();
  const studio = useStudio();

  return (
    <Screen title="More" subtitle={studio.name}>
      <RowGroup>
        <ListRow
          icon={Store}
          title="Studio details"
          subtitle="Address, phone and policies"
          onPress={() => navigation.navigate(isAdmin ? 'StudioForm' : 'Studio')}
        />
        <ListRow
          icon={Gift}
          title="Perks"
          subtitle="What each tier gets"
          onPress={() => navigation.navigate('Perks')}
        />
        <ListRow
          icon={Star}
          title="Reviews"
          subtitle="What clients say"
          onPress={() => navigation.navigate('Reviews')}
        />
        <ListRow
          icon={MessageCircle}
          title="Chat answers"
          subtitle="What the assistant tells clients"
          onPress={() => navigation.navigate('FaqEntries')}
        />
      </RowGroup>
      <Button
        label="Switch to client view"
        variant="secondary"
        icon={ArrowLeftRight}
        onPress={() => dispatch(modeSelected('client'))}
      />
      <RowGroup>
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <AppearanceRow />
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
