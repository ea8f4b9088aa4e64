import { formatCount } from '@featherline/contract/formatting/text';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useFlaggedAppointments } from '../../../hooks/staff/useSchedule';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';

export function FlaggedNotice(): React.ReactNode {
  const navigation = useNavigation();
  const { overdue = [], conflicting = [] } =
    useFlaggedAppointments().data ?? {};
  const lines = [
    overdue.length > 0 &&
      `${formatCount(overdue.length, 'past visit')} not marked completed or no-show`,
    conflicting.length > 0 &&
      `${formatCount(conflicting.length, 'booking')} affected by a schedule change`,
  ].filter(Boolean);

  return (
    lines.length > 0 && (
      <Notice
        tone="warning"
        icon={Flag}
        title="Needs attention"
        message={lines.join('\n')}
      >
        <Button
          label="Review"
          variant="inverse"
          isCompact
          onPress={() => navigation.navigate('FlaggedAppointments')}
        />
      </Notice>
    )
  );
}
