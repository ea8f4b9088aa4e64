import type { PropsWithChildren } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles } from '../../theme/createStyles';
import { CONTROL_HEIGHT, radius, spacing } from '../../theme/metrics';
import { Column } from '../common/Flex';
import { Caption, Text } from '../common/Text';

/** The props that bind a field to the form value of type `Value` at `name`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FieldError({ message }: { message?: string }): React.ReactNode {
  useAnnouncement(message);
  return message ? (
    <Caption color="error" role="alert">
      {message}
    </Caption>
  ) : null;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldFrameProps>): React.JSX.Element {
  return (
    <Column gap="sm">
      <Text variant="captionBold">{label}</Text>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

export const useInputStyles = createStyles(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
