import { formatCount } from '@featherline/contract/formatting/text';
import type { Rewards } from '@featherline/contract/rewards';
import type { ColorName } from '../../theme/themes';
import { Column } from '../common/Flex';
import { ProgressBar } from '../common/ProgressBar';
import { Caption } from '../common/Text';

export function TierProgress({
  rewards,
  color,
}: {
  rewards: Rewards;
  color?: ColorName;
}): React.JSX.Element {
  const { nextTier, pointsToNextTier, tierProgress } = rewards;
  const label =
    pointsToNextTier === null
      ? 'You’ve reached our highest tier'
      : `${formatCount(pointsToNextTier, 'point')} to ${nextTier}`;

  return (
    <Column gap="sm">
      <ProgressBar
        label="Progress to the next tier"
        fraction={tierProgress}
        color={color}
      />
      <Caption color={color ?? 'secondaryText'}>{label}</Caption>
    </Column>
  );
}
