import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import {
  formatNumber,
  joinDetails,
} from '@featherline/contract/formatting/text';
import type { PointsEntry, PointsReason } from '@featherline/contract/rewards';
import { useStudio } from '../../hooks/useStudio';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const titlesByReason: Record<PointsReason, string> = {
  visit: 'Visit',
  review: 'Review',
  birthday: 'Birthday',
  redeem: 'Redeemed',
  adjust: 'Adjustment',
};

export function PointsEntryRow({
  entry,
}: {
  entry: PointsEntry;
}): React.JSX.Element {
  const { timeZone } = useStudio();
  const isCredit = entry.delta > 0;

  return (
    <ListRow
      title={
        entry.reason === 'redeem' && isCredit
          ? 'Points returned'
          : titlesByReason[entry.reason]
      }
      subtitle={joinDetails(
        entry.serviceName,
        entry.note,
        formatStudioDate(entry.createdAt, timeZone, 'withYear'),
      )}
      trailing={
        <Text variant="bodyBold" color={isCredit ? 'success' : 'secondaryText'}>
          {isCredit ? '+' : '−'}
          {formatNumber(Math.abs(entry.delta))}
        </Text>
      }
    />
  );
}
