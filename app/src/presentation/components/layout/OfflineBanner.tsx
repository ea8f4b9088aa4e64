import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatZonedDateTime } from '../../../domain/zonedTime';
import { useLastUpdateTime } from '../../hooks/useConnection';
import { useStudio } from '../../hooks/useStudio';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Caption, Text } from '../common/Text';

export function OfflineBanner(): React.JSX.Element {
  const { timeZone } = useStudio();
  const lastUpdateTime = useLastUpdateTime();

  return (
    <Row accessible role="alert" style={useStyles().banner}>
      <Icon icon={WifiOff} color="warning" />
      <Column fill gap="none">
        <Text variant="captionBold" color="warning">
          Offline. Changes need a connection.
        </Text>
        <Caption color="warning">
          Last updated {formatZonedDateTime(lastUpdateTime, timeZone)}
        </Caption>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.warningContainer,
  },
}));
