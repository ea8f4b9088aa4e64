import { formatDate } from '@featherline/contract/formatting/dates';
import type { JoinWaitlistRequest } from '@featherline/contract/waitlist';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useCurrentUser } from '../../hooks/useAccount';
import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useJoinWaitlist, useWaitlist } from '../../hooks/useWaitlist';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { showErrorToast } from '../common/ToastHost';

export function WaitlistPrompt({
  request,
}: {
  request: JoinWaitlistRequest;
}): React.JSX.Element {
  const user = useCurrentUser();
  const { data: entries = [] } = useWaitlist();
  const joinWaitlist = useJoinWaitlist();
  const requestPermission = useRequestNotificationPermission();
  const { date, serviceId, personId = user.id, staffId = null } = request;
  const hasJoined = entries.some(
    entry =>
      entry.date === date &&
      entry.serviceId === serviceId &&
      entry.personId === personId &&
      entry.staffId === staffId,
  );
  const message = `We’ll tell you if a time opens up on ${formatDate(date, 'short')}.`;

  return hasJoined ? (
    <Notice
      tone="success"
      icon={BellRing}
      title="You’re on the waitlist"
      message={message}
    />
  ) : (
    <Notice icon={Bell} title="No time that suits you?" message={message}>
      <Button
        label="Join the waitlist"
        variant="inverse"
        isCompact
        requiresConnection
        isLoading={joinWaitlist.isPending}
        onPress={() =>
          joinWaitlist.mutate(request, {
            onSuccess: () => requestPermission.mutate(),
            onError: showErrorToast,
          })
        }
      />
    </Notice>
  );
}
