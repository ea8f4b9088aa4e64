import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useSheetState } from '../sheets/useSheetState';

export const BOOKING_STEP_COUNT = 4;

export interface BookingToolbarProps {
  stepNumber: number;
  /** Makes the close button ask first. */
  hasNotes?: boolean;
}

export function BookingToolbar({
  stepNumber,
  hasNotes,
}: BookingToolbarProps): React.JSX.Element {
  const navigation = useNavigation();
  const closeSheet = useSheetState();

  function closeBooking(): void {
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <Column fill>
        <ProgressBar
          label={`Step ${stepNumber} of ${BOOKING_STEP_COUNT}`}
          fraction={stepNumber / BOOKING_STEP_COUNT}
        />
      </Column>
      <IconButton
        icon={X}
        label="Close booking"
        onPress={hasNotes ? closeSheet.open : closeBooking}
      />
      {closeSheet.isOpen && (
        <ConfirmationSheet
          title="Leave without booking?"
          message="Your notes won’t be saved."
          confirmLabel="Leave"
          dismissLabel="Keep booking"
          onConfirm={closeBooking}
          onClose={closeSheet.close}
        />
      )}
    </>
  );
}
