import { formatStudioTime } from '@featherline/contract/formatting/studioTime';
import { useWindowDimensions } from 'react-native';
import { groupByDayPeriod } from '../../../domain/slots';
import { getForeignZoneAbbreviation } from '../../../domain/zonedTime';
import { useStudio } from '../../hooks/useStudio';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { Caption, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MIN_CELL_WIDTH = 80;

function useCellWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.screen + spacing.sm;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (MIN_CELL_WIDTH * fontScale + spacing.sm)),
  );
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

export interface TimeGridProps {
  startTimes: string[];
  selectedStart?: string;
  disabled?: boolean;
  onSelectStart: (start: string) => void;
}

export function TimeGrid({
  startTimes,
  selectedStart,
  disabled,
  onSelectStart,
}: TimeGridProps): React.JSX.Element {
  const styles = useStyles();
  const { timeZone } = useStudio();
  const cellWidth = useCellWidth();
  const zoneAbbreviation =
    startTimes[0] && getForeignZoneAbbreviation(startTimes[0], timeZone);

  return (
    <Column gap="lg">
      {groupByDayPeriod(startTimes, timeZone).map(group => (
        <Column key={group.period} gap="sm">
          <Text variant="captionBold" color="secondaryText" role="heading">
            {group.period}
          </Text>
          <Row wrap gap="sm">
            {group.startTimes.map(start => (
              <Touchable
                key={start}
                disabled={disabled}
                onPress={() => onSelectStart(start)}
                style={[
                  styles.cell,
                  start === selectedStart && styles.selectedCell,
                  { width: cellWidth },
                ]}
              >
                <Text
                  variant="captionBold"
                  color={start === selectedStart ? 'onPrimary' : 'text'}
                >
                  {formatStudioTime(start, timeZone)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Column>
      ))}
      {zoneAbbreviation ? (
        <Caption>Times are the studio’s ({zoneAbbreviation}).</Caption>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  cell: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selectedCell: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
