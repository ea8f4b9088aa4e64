import { Screen, type ScreenProps } from '../layout/Screen';
import { BookingToolbar, type BookingToolbarProps } from './BookingToolbar';

export function BookingStep({
  stepNumber,
  hasNotes,
  ...screenProps
}: ScreenProps & BookingToolbarProps): React.JSX.Element {
  return (
    <Screen
      {...screenProps}
      toolbar={<BookingToolbar stepNumber={stepNumber} hasNotes={hasNotes} />}
    />
  );
}
