import {
  formatFullName,
  formatNumber,
} from '@featherline/contract/formatting/text';
import type { Rewards } from '@featherline/contract/rewards';
import type { Tier } from '@featherline/contract/users';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useAccount';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { BrandMark } from '../common/BrandMark';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Caption, Text } from '../common/Text';
import { TierProgress } from './TierProgress';

const colorsByTier: Record<Tier, ColorName> = {
  Bronze: 'bronze',
  Silver: 'silver',
  Gold: 'gold',
};

export function MembershipCard({
  rewards,
}: {
  rewards: Rewards;
}): React.JSX.Element {
  const user = useCurrentUser();

  return (
    <Card backgroundColor={colorsByTier[rewards.tier]} style={styles.card}>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="bodyBold" color="onTier">
            {rewards.tier} member
          </Text>
          <Caption color="onTier">{formatFullName(user)}</Caption>
        </Column>
        <BrandMark width={72} color="onTier" />
      </Row>
      <Row accessible gap="sm" align="baseline">
        <Text variant="figure" color="onTier">
          {formatNumber(rewards.points)}
        </Text>
        <Text color="onTier">points</Text>
      </Row>
      <TierProgress rewards={rewards} color="onTier" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen, gap: spacing.lg },
});
