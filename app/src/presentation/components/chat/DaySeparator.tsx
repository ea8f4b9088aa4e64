import { formatDate } from '@featherline/contract/formatting/dates';
import { addDays } from '@featherline/contract/time/localTime';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useServerTime';
import { spacing } from '../../theme/metrics';
import { Divider } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Caption } from '../common/Text';

export function DaySeparator({ date }: { date: string }): React.JSX.Element {
  const today = useToday();
  const labelsByDate = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  const line = (
    <Column fill>
      <Divider />
    </Column>
  );

  return (
    <Row style={styles.separator}>
      {line}
      <Caption variant="captionBold" role="heading">
        {labelsByDate[date] ?? formatDate(date, 'withYear')}
      </Caption>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.sm },
});
