import { formatFullName } from '@featherline/contract/formatting/text';
import { BookingStep } from '../../components/booking/BookingStep';
import { PersonOption } from '../../components/booking/PersonOption';
import { Button } from '../../components/common/Button';
import { useCurrentUser } from '../../hooks/useAccount';
import { useBookingDraft } from '../../hooks/useBooking';
import type { StackScreenProps } from '../../navigation/routes';

export function BookPersonScreen({
  navigation,
}: StackScreenProps<'BookPerson'>): React.JSX.Element {
  const user = useCurrentUser();
  const [{ personId = user.id }, updateDraft] = useBookingDraft();

  return (
    <BookingStep
      stepNumber={1}
      title="Who is this visit for?"
      footer={
        <Button
          label="Continue"
          onPress={() => navigation.navigate('BookService')}
        />
      }
    >
      <PersonOption
        name={formatFullName(user)}
        description="Myself"
        isSelected={personId === user.id}
        onSelect={() => updateDraft({ personId: user.id })}
      />
    </BookingStep>
  );
}
