import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { useSheetState } from '../sheets/useSheetState';

const STEP_COUNT = 4;

interface BookingStepProps extends ScreenProps {
  stepNumber: number;
  /** Makes the close button ask first. */
  hasNotes?: boolean;
}

export function BookingStep({
  stepNumber,
  hasNotes,
  ...screenProps
}: BookingStepProps): React.JSX.Element {
  const navigation = useNavigation();
  const closeSheet = useSheetState();

  function closeBooking(): void {
    navigation.dispatch(StackActions.popToTop());
  }
  return (
    <Screen
      {...screenProps}
      toolbar={
        <>
          <Column fill>
            <ProgressBar
              label={`Step ${stepNumber} of ${STEP_COUNT}`}
              fraction={stepNumber / STEP_COUNT}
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
      }
    />
  );
}
