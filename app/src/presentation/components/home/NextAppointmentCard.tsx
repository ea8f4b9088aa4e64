import type { Appointment } from '@featherline/contract/appointments';
import { formatRelativeDate } from '@featherline/contract/formatting/dates';
import { getLocalDate } from '@featherline/contract/time/localTime';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  getPersonName,
  isFamilyAppointment,
} from '../../../domain/appointments';
import { formatZonedTime } from '../../../domain/zonedTime';
import { useToday } from '../../hooks/useServerTime';
import { useStudio } from '../../hooks/useStudio';
import { spacing } from '../../theme/metrics';
import { BrandMark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Text } from '../common/Text';
import { DirectionsButton } from '../studio/DirectionsButton';

export function NextAppointmentCard({
  appointment,
}: {
  appointment: Appointment;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const today = useToday();

  return (
    <Card backgroundColor="primary" style={styles.card}>
      <Row justify="space-between">
        <Text variant="captionBold" color="onPrimary" role="heading">
          Your next visit
        </Text>
        <BrandMark width={56} color="onPrimary" />
      </Row>
      <Column gap="none">
        <Text variant="figure" color="onPrimary">
          {formatRelativeDate(getLocalDate(appointment.start, timeZone), today)}
        </Text>
        <Text variant="smallTitle" color="onPrimary">
          {formatZonedTime(appointment.start, timeZone)}
        </Text>
      </Column>
      <Column gap="none">
        <Text variant="bodyBold" color="onPrimary">
          {appointment.serviceName}
        </Text>
        <Text color="onPrimary">
          With {appointment.staffName}, for{' '}
          {isFamilyAppointment(appointment)
            ? getPersonName(appointment)
            : 'you'}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <DirectionsButton variant="inverse" grow />
        <Button
          label="View visit"
          variant="inverse"
          isCompact
          grow
          onPress={() =>
            navigation.navigate('Appointment', {
              appointmentId: appointment.id,
            })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.screen } });
