import Check from 'lucide-react-native/icons/check';
import { NotificationPermissionNotice } from '../../components/account/NotificationPermissionNotice';
import { AddToCalendarButton } from '../../components/appointments/AddToCalendarButton';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import { PatchTestNotice } from '../../components/appointments/PatchTestNotice';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Flex';
import { IconCircle } from '../../components/common/Icon';
import { LabelledText } from '../../components/common/LabelledText';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { DirectionsButton } from '../../components/studio/DirectionsButton';
import type { StackScreenProps } from '../../navigation/routes';

export function BookedScreen({
  navigation,
  route,
}: StackScreenProps<'Booked'>): React.JSX.Element {
  const { appointment } = route.params;

  return (
    <Screen footer={<Button label="Done" onPress={navigation.popToTop} />}>
      <Column align="center" gap="sm">
        <IconCircle
          icon={Check}
          size={72}
          color="success"
          backgroundColor="successContainer"
        />
        <Text variant="title" role="heading" align="center">
          {appointment.replacedAppointmentId ? 'Visit moved' : 'Booked'}
        </Text>
        <Text color="secondaryText" align="center">
          See you soon. You pay at the studio.
        </Text>
      </Column>
      <AppointmentSummary appointment={appointment} />
      <Row wrap gap="sm">
        <AddToCalendarButton appointment={appointment} />
        <DirectionsButton label="Get directions" grow />
      </Row>
      <PatchTestNotice appointment={appointment} />
      {appointment.reminders.length > 0 && <NotificationPermissionNotice />}
      <LabelledText label="How to prepare" text={appointment.preparation} />
    </Screen>
  );
}
