import { HOLD_DURATION_MINUTES } from '@featherline/contract/appointments';
import { formatCountdown } from '@featherline/contract/formatting/text';
import Timer from 'lucide-react-native/icons/timer';
import { useRemainingSeconds } from '../../hooks/useServerTime';
import { Badge } from '../common/Badge';
import { Row } from '../common/Flex';
import { Notice } from '../common/Notice';

export function HoldCountdown({
  expiresAt,
}: {
  expiresAt: string;
}): React.JSX.Element {
  const remainingSeconds = Math.min(
    useRemainingSeconds(Date.parse(expiresAt)),
    HOLD_DURATION_MINUTES * 60,
  );

  return remainingSeconds > 0 ? (
    <Row accessible role="timer">
      <Badge
        icon={Timer}
        label={`Held for you for ${formatCountdown(remainingSeconds)}`}
      />
    </Row>
  ) : (
    <Notice
      tone="warning"
      icon={Timer}
      message="Your hold has ended. You can still confirm if the time is free."
    />
  );
}
