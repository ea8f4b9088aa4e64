import BellOff from 'lucide-react-native/icons/bell-off';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../hooks/useNotificationPermission';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shown only while the system blocks notifications. */
export function NotificationPermissionNotice(): React.ReactNode {
  const { systemLinks } = useDeviceAdapters();
  const { data: hasPermission } = useNotificationPermission();
  const request = useRequestNotificationPermission();

  return (
    hasPermission === false && (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off on this phone"
        message="Reminders and booking changes can’t be shown until you allow them."
      >
        {request.data === false ? (
          <Button
            label="Open Settings"
            variant="inverse"
            isCompact
            onPress={() => systemLinks.openSettings()}
          />
        ) : (
          <Button
            label="Allow notifications"
            variant="inverse"
            isCompact
            onPress={request.mutate}
          />
        )}
      </Notice>
    )
  );
}
