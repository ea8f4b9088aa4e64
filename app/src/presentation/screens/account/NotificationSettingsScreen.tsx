import Settings from 'lucide-react-native/icons/settings';
import { NotificationPermissionNotice } from '../../components/account/NotificationPermissionNotice';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Caption } from '../../components/common/Text';
import { showErrorToast } from '../../components/common/ToastHost';
import { SwitchCard } from '../../components/forms/SwitchField';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser, useUpdateProfile } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnection';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function NotificationSettingsScreen(): React.JSX.Element {
  const { systemLinks } = useDeviceAdapters();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const updateProfile = useUpdateProfile();
  const { data: hasPermission } = useNotificationPermission();
  const pendingValue = updateProfile.isPending
    ? updateProfile.variables.remindersOn
    : undefined;

  return (
    <Screen title="Notifications">
      <SwitchCard
        label="Visit reminders"
        description="24 hours and 2 hours before each visit."
        value={pendingValue ?? user.remindersOn}
        disabled={isOffline || updateProfile.isPending}
        onChange={remindersOn =>
          updateProfile.mutate({ remindersOn }, { onError: showErrorToast })
        }
      />
      <NotificationPermissionNotice />
      <RowGroup>
        <ListRow
          icon={Settings}
          title="Phone settings"
          subtitle={
            hasPermission
              ? 'Notifications are allowed'
              : 'Notifications aren’t allowed'
          }
          onPress={() => systemLinks.openSettings()}
        />
      </RowGroup>
      <Caption>
        {user.email
          ? `Every booking, move and cancellation is also e-mailed to ${user.email}.`
          : 'Add an e-mail address in Sign-in details to get every booking, move and cancellation by e-mail too.'}
      </Caption>
    </Screen>
  );
}
