import { formatCount } from '@featherline/contract/formatting/text';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useCurrentUser } from '../../hooks/useAccount';
import { useRewards } from '../../hooks/useRewards';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { Text } from '../common/Text';
import { TierProgress } from '../rewards/TierProgress';

export function PointsCard(): React.JSX.Element {
  const navigation = useNavigation();
  const { points, tier } = useCurrentUser();
  const { data: rewards } = useRewards();

  return (
    <Card
      onPress={() => navigation.navigate('ClientTabs', { screen: 'Rewards' })}
    >
      <Row wrap justify="space-between">
        <Text variant="smallTitle">{formatCount(points, 'point')}</Text>
        <Badge icon={Award} label={tier} />
      </Row>
      {rewards && <TierProgress rewards={rewards} />}
    </Card>
  );
}
