import {
  FAQ_ANSWER_MAX_LENGTH,
  type FaqEntryDetails,
  faqEntryDetailsSchema,
} from '@featherline/contract/faq';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../components/common/ToastHost';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useDiscardAndClose } from '../../../components/forms/UnsavedChangesGuard';
import { ConfirmedButton } from '../../../components/sheets/ConfirmedButton';
import {
  useDeleteFaqEntry,
  useSaveFaqEntry,
} from '../../../hooks/staff/useFaqEntries';
import type { StackScreenProps } from '../../../navigation/routes';

export function FaqEntryFormScreen({
  navigation,
  route,
}: StackScreenProps<'FaqEntryForm'>): React.JSX.Element {
  const { entry } = route.params;
  const saveEntry = useSaveFaqEntry(entry?.id);
  const deleteEntry = useDeleteFaqEntry();
  const discardAndClose = useDiscardAndClose();
  const form = useForm({
    resolver: zodResolver(faqEntryDetailsSchema),
    defaultValues: {
      question: entry?.question ?? '',
      answer: entry?.answer ?? '',
    },
  });

  async function saveAndClose(details: FaqEntryDetails): Promise<void> {
    await saveEntry.mutateAsync(details);
    showToast('Answer saved');
    navigation.goBack();
  }

  async function deleteAndClose(entryId: string): Promise<void> {
    await deleteEntry.mutateAsync(entryId);
    showToast('Answer deleted');
    discardAndClose();
  }

  return (
    <FormScreen
      title={entry ? 'Edit answer' : 'New answer'}
      subtitle="Medical questions always get a referral instead."
      form={form}
      submitLabel="Save"
      onSubmit={saveAndClose}
    >
      <TextField
        control={form.control}
        name="question"
        label="Question"
        hint="Keep it short, in a client’s words."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('answer')}
      />
      <TextField
        control={form.control}
        name="answer"
        label="Answer"
        characterLimit={FAQ_ANSWER_MAX_LENGTH}
      />
      {entry && (
        <ConfirmedButton
          label="Delete answer"
          confirmation={{
            title: 'Delete this answer?',
            message: 'The assistant will stop giving it to clients.',
            confirmLabel: 'Delete',
            dismissLabel: 'Keep it',
            onConfirm: () => deleteAndClose(entry.id),
          }}
        />
      )}
    </FormScreen>
  );
}
