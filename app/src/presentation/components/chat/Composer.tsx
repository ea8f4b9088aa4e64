import type { ChatRequest } from '@featherline/contract/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type Control, useController } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../../data/ApiError';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { FieldError } from '../forms/FieldFrame';
import { Input } from '../forms/TextField';
import { UnsavedChangesGuard } from '../forms/UnsavedChangesGuard';

const MAX_INPUT_HEIGHT = 120;

interface ComposerProps {
  control: Control<ChatRequest>;
  isSending: boolean;
  sendError: Error | null;
  onSend: () => void;
}

function getSendErrorMessage(error: Error): string {
  return hasErrorCode(
    error,
    'chat_limit_reached',
    'rate_limited',
    'invalid_input',
  )
    ? error.message
    : 'Assistant unavailable, try again';
}

export function Composer({
  control,
  isSending,
  sendError,
  onSend,
}: ComposerProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { field, fieldState } = useController({ control, name: 'text' });
  const hasText = field.value.trim() !== '';
  const validationMessage = hasText ? fieldState.error?.message : undefined;
  const sendErrorMessage = sendError
    ? getSendErrorMessage(sendError)
    : undefined;

  return (
    <Column
      gap="sm"
      style={[styles.composer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <FieldError message={validationMessage ?? sendErrorMessage} />
      <Row align="flex-end" gap="sm">
        <Input
          aria-label="Message"
          placeholder="Ask a question"
          multiline
          value={field.value}
          isInvalid={Boolean(validationMessage)}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          isPrimary
          disabled={!hasText || isSending}
          onPress={onSend}
        />
      </Row>
      <UnsavedChangesGuard hasUnsavedChanges={hasText} />
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  composer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));
