import type { StaffMember } from '@featherline/contract/staffMembers';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {
  convertToPeriod,
  type DateRange,
  groupConsecutiveDates,
} from '../../../../domain/timeOff';
import { formatPeriod } from '../../../../domain/zonedTime';
import {
  useSaveScheduleChange,
  useTimeOff,
} from '../../../hooks/staff/useSchedule';
import { useToday } from '../../../hooks/useServerTime';
import { useStudio } from '../../../hooks/useStudio';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { Row } from '../../common/Flex';
import { QueryBoundary } from '../../common/QueryBoundary';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { RemovableRow } from '../RemovableRow';
import { TimeOffRow } from './TimeOffRow';

function DaysOffRow({
  staffMember,
  range,
}: {
  staffMember: StaffMember;
  range: DateRange;
}): React.JSX.Element {
  const { timeZone } = useStudio();
  const saveChange = useSaveScheduleChange();
  const otherDaysOff = staffMember.daysOff.filter(
    date => date < range.firstDate || date > range.lastDate,
  );

  return (
    <RemovableRow
      title={formatPeriod(convertToPeriod(range, timeZone), timeZone)}
      question="Remove this time off?"
      consequence="Clients will be able to book this time again."
      onRemove={() =>
        saveChange.mutateAsync({
          type: 'staff_member',
          staffId: staffMember.id,
          changes: { daysOff: otherDaysOff },
        })
      }
    />
  );
}

/** A staff member's days off and time off, or without `staffMember`, the studio's closures. */
export function TimeOffSection({
  staffMember,
}: {
  staffMember?: StaffMember;
}): React.JSX.Element {
  const navigation = useNavigation();
  const today = useToday();
  const dayRanges = groupConsecutiveDates(
    staffMember?.daysOff.filter(date => date >= today) ?? [],
  );
  const buttonProps = {
    variant: 'secondary',
    icon: Plus,
    isCompact: true,
    grow: true,
    requiresConnection: true,
  } as const;

  return (
    <Section title={staffMember ? 'Time off' : 'Studio closures'}>
      <QueryBoundary query={useTimeOff()} skeletonHeights={[62]}>
        {timeOff => {
          const periods = timeOff.filter(
            period => period.staffId === (staffMember?.id ?? null),
          );
          return periods.length + dayRanges.length === 0 ? (
            <Text color="secondaryText">Nothing planned.</Text>
          ) : (
            <RowGroup>
              {staffMember &&
                dayRanges.map(range => (
                  <DaysOffRow
                    key={range.firstDate}
                    staffMember={staffMember}
                    range={range}
                  />
                ))}
              {periods.map(period => (
                <TimeOffRow key={period.id} period={period} />
              ))}
            </RowGroup>
          );
        }}
      </QueryBoundary>
      <Row wrap gap="sm">
        <Button
          {...buttonProps}
          label="Whole days"
          onPress={() => navigation.navigate('DaysOffForm', { staffMember })}
        />
        <Button
          {...buttonProps}
          label="Part of a day"
          onPress={() => navigation.navigate('TimeOffForm', { staffMember })}
        />
      </Row>
    </Section>
  );
}
