import { formatDate } from '@featherline/contract/formatting/dates';
import { REVIEW_POINTS } from '@featherline/contract/rewards';
import type { Suggestion } from '@featherline/contract/suggestions';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import {
  getBookingChoices,
  isFamilyAppointment,
} from '../../../domain/appointments';
import { useStartBooking } from '../../hooks/useBooking';
import { useIsOffline } from '../../hooks/useConnection';
import { useToday } from '../../hooks/useServerTime';
import { useDismissSuggestion } from '../../hooks/useSuggestion';
import { spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon, IconCircle } from '../common/Icon';
import { Caption, Text } from '../common/Text';
import { showErrorToast } from '../common/ToastHost';
import { Touchable } from '../common/Touchable';

const NO_BREAK_SPACE = '\u00a0';

function describeSuggestion(
  suggestion: Suggestion,
  today: string,
): { title: string; subtitle: string } {
  const { appointment } = suggestion;
  const possessive = isFamilyAppointment(appointment)
    ? `${appointment.personName}’s`
    : undefined;
  const service = appointment.serviceName.toLowerCase();

  if (suggestion.type === 'review') {
    return {
      title: `How was ${possessive ?? 'your'} ${service}?`,
      subtitle: `Rate it and earn ${REVIEW_POINTS} points`,
    };
  }
  const dueDate = formatDate(suggestion.dueDate, 'monthAndDay').replace(
    ' ',
    NO_BREAK_SPACE,
  );
  return {
    title: `${possessive ?? 'Your'} ${service} ${suggestion.dueDate < today ? 'was' : 'is'} due around ${dueDate}`,
    subtitle: `See times with ${appointment.staffName}`,
  };
}

export function SuggestionCard({
  suggestion,
}: {
  suggestion: Suggestion;
}): React.JSX.Element {
  const navigation = useNavigation();
  const today = useToday();
  const isOffline = useIsOffline();
  const startBooking = useStartBooking();
  const dismissal = useDismissSuggestion();
  const { title, subtitle } = describeSuggestion(suggestion, today);

  function openSuggestion(): void {
    if (suggestion.type === 'review') {
      navigation.navigate('ReviewForm', {
        appointment: suggestion.appointment,
      });
    } else {
      startBooking({
        ...getBookingChoices(suggestion.appointment),
        earliestDate: suggestion.dueDate,
      });
    }
  }

  return (
    <Card backgroundColor="primaryContainer" style={styles.card}>
      <Column fill>
        <Touchable disabled={isOffline} onPress={openSuggestion}>
          <Row>
            <IconCircle
              icon={suggestion.type === 'review' ? Star : CalendarHeart}
              backgroundColor="background"
            />
            <Column fill gap="none">
              <Text variant="bodyBold">{title}</Text>
              <Caption color="primary">{subtitle}</Caption>
            </Column>
          </Row>
        </Touchable>
      </Column>
      <Touchable
        aria-label="Dismiss"
        disabled={isOffline || dismissal.isPending}
        onPress={() =>
          dismissal.mutate(suggestion, { onError: showErrorToast })
        }
        style={styles.dismissButton}
      >
        <Icon icon={X} color="secondaryText" size={18} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingRight: spacing.xs },
  dismissButton: { alignItems: 'center' },
});
