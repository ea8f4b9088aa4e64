import type { PatchTestStatus } from '@featherline/contract/patchTests';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Badge, type BadgeProps } from '../../common/Badge';
import { Row } from '../../common/Flex';

const badgesByStatus: Partial<Record<PatchTestStatus, BadgeProps>> = {
  required: { label: 'Patch test needed', tone: 'warning' },
  reaction: { label: 'Reacted to patch test', tone: 'error' },
};

export function PatchTestBadge({
  status,
}: {
  status: PatchTestStatus;
}): React.ReactNode {
  const badge = badgesByStatus[status];
  return (
    badge && (
      <Row>
        <Badge {...badge} icon={CircleAlert} />
      </Row>
    )
  );
}
