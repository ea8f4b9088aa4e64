import {
  STAFF_NOTE_MAX_LENGTH,
  staffNoteSchema,
} from '@featherline/contract/clients';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useSaveStaffNote } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function StaffNoteFormScreen({
  route,
}: StackScreenProps<'StaffNoteForm'>): React.JSX.Element {
  const { clientId, person } = route.params;
  const saveNote = useSaveStaffNote(clientId);
  const form = useForm({
    resolver: zodResolver(staffNoteSchema),
    defaultValues: { personId: person.id, text: person.staffNote },
  });

  return (
    <FormScreen
      title="Staff notes"
      subtitle={person.name}
      form={form}
      submitLabel="Save notes"
      onSubmit={saveNote.mutateAsync}
    >
      <TextField
        control={form.control}
        name="text"
        label="Notes"
        placeholder="Allergies, tint formula, lash map…"
        hint="Only staff can read these."
        characterLimit={STAFF_NOTE_MAX_LENGTH}
      />
    </FormScreen>
  );
}
