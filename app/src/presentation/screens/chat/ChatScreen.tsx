import { chatRequestSchema } from '@featherline/contract/chat';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatHeading } from '../../components/chat/ChatHeading';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { StarterQuestions } from '../../components/chat/StarterQuestions';
import { Divider } from '../../components/common/Card';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useAskAssistant } from '../../hooks/useChat';

export function ChatScreen(): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const askAssistant = useAskAssistant();
  const form = useForm({
    resolver: zodResolver(chatRequestSchema),
    defaultValues: { text: '' },
  });

  /** Puts a failed message back, ahead of anything typed while it was being sent. */
  function restoreText(text: string): void {
    form.setValue('text', `${text} ${form.getValues('text')}`.trimEnd());
  }

  const { submitForm } = useFormSubmission(form, ({ text }) => {
    form.setValue('text', '');
    return askAssistant.mutateAsync(text).catch(() => restoreText(text));
  });

  return (
    <ScreenFrame toolbar={<ChatHeading />}>
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the bottom inset, which the composer's padding includes.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.content}
      >
        <Divider />
        <MessageList
          pendingText={
            askAssistant.isPending ? askAssistant.variables : undefined
          }
          emptyState={<StarterQuestions onSelect={askAssistant.mutate} />}
        />
        <Composer
          control={form.control}
          isSending={askAssistant.isPending}
          sendError={askAssistant.error}
          onSend={submitForm}
        />
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
