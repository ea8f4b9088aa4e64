import { Button, type ButtonProps } from '../common/Button';
import {
  ConfirmationSheet,
  type ConfirmationSheetProps,
} from './ConfirmationSheet';
import { useSheetState } from './useSheetState';

interface ConfirmedButtonProps extends Omit<ButtonProps, 'onPress'> {
  confirmation: Omit<ConfirmationSheetProps, 'onClose'>;
}

/** A button that asks before it writes. */
export function ConfirmedButton({
  confirmation,
  variant = 'destructiveText',
  ...buttonProps
}: ConfirmedButtonProps): React.JSX.Element {
  const sheet = useSheetState();
  return (
    <>
      <Button
        {...buttonProps}
        variant={variant}
        requiresConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmationSheet {...confirmation} onClose={sheet.close} />
      )}
    </>
  );
}
