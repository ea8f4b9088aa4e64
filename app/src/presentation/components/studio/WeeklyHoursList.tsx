import { summarizeWeeklyHours } from '@featherline/contract/formatting/hours';
import type { Shift } from '@featherline/contract/staffMembers';
import { Column, Row } from '../common/Flex';
import { Text } from '../common/Text';

export function WeeklyHoursList({
  weeklyHours,
  closedLabel,
}: {
  weeklyHours: Shift[];
  closedLabel?: string;
}): React.JSX.Element {
  return (
    <Column gap="xs">
      {summarizeWeeklyHours(weeklyHours, closedLabel).map(({ days, hours }) => (
        <Row key={days} accessible align="flex-start" justify="space-between">
          <Text color="secondaryText">{days}</Text>
          <Text align="right">{hours.replaceAll(', ', '\n')}</Text>
        </Row>
      ))}
    </Column>
  );
}
