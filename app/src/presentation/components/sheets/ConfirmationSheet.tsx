import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../data/ApiError';
import { Button, type ButtonVariant } from '../common/Button';
import { Column } from '../common/Flex';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  dismissLabel?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  dismissLabel = 'Not now',
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): React.JSX.Element {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: onClose,
    meta: { invalidatedKeys: [] },
  });

  return (
    <Sheet title={title} isLocked={confirmation.isPending} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      {children}
      {confirmation.isError && (
        <Notice tone="error" message={getErrorMessage(confirmation.error)} />
      )}
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        <Button
          label={dismissLabel}
          variant="text"
          disabled={confirmation.isPending}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
