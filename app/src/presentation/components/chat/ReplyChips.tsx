import type { ChatChip } from '@featherline/contract/chat';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { useStartBooking } from '../../hooks/useBooking';
import { useStudio } from '../../hooks/useStudio';
import {
  useCallPhoneNumber,
  useOpenDirections,
} from '../../hooks/useStudioLinks';
import type { StackScreenProps } from '../../navigation/routes';
import { Button, type ButtonProps } from '../common/Button';
import { Row } from '../common/Flex';

export function ReplyChips({
  chips,
}: {
  chips: ChatChip[];
}): React.JSX.Element {
  const navigation = useNavigation<StackScreenProps<'Chat'>['navigation']>();
  const { address, phone, bookingOpen } = useStudio();
  const startBooking = useStartBooking();
  const openDirections = useOpenDirections();
  const callPhoneNumber = useCallPhoneNumber();

  function getAction({
    type,
    serviceId,
  }: ChatChip): Omit<ButtonProps, 'label'> {
    switch (type) {
      case 'book':
        return {
          icon: CalendarPlus,
          disabled: !bookingOpen,
          requiresConnection: true,
          onPress: () => startBooking({ serviceId }),
        };
      case 'visits':
        return {
          icon: CalendarDays,
          onPress: () => navigation.popTo('ClientTabs', { screen: 'Visits' }),
        };
      case 'directions':
        return {
          icon: Navigation,
          disabled: !address,
          onPress: openDirections.mutate,
        };
      case 'call':
        return {
          icon: Phone,
          disabled: !phone,
          onPress: () => phone && callPhoneNumber(phone),
        };
    }
  }

  return (
    <Row wrap gap="sm" style={styles.chips}>
      {chips.map((chip, index) => (
        <View key={index} style={styles.chip}>
          <Button
            {...getAction(chip)}
            label={chip.label}
            variant="secondary"
            isCompact
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { alignSelf: 'stretch' },
  chip: { maxWidth: '100%' },
});
