import { clientRecordSchema } from '@featherline/contract/clients';
import { formatPhoneNumber } from '@featherline/contract/formatting/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  emailInputProps,
  phoneInputProps,
  TextField,
} from '../../../components/forms/TextField';
import { useSaveClientRecord } from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

export function ClientFormScreen({
  navigation,
  route,
}: StackScreenProps<'ClientForm'>): React.JSX.Element {
  const { client, booking } = route.params;
  const saveRecord = useSaveClientRecord(client?.id);
  const form = useForm({
    resolver: zodResolver(clientRecordSchema),
    defaultValues: {
      firstName: client?.firstName ?? '',
      lastName: client?.lastName ?? '',
      phone: formatPhoneNumber(client?.phone),
      email: client?.email ?? '',
    },
  });
  // Autofill would offer the staff member's own details.
  const fieldProps = { control: form.control, autoComplete: 'off' } as const;

  return (
    <FormScreen
      title={client ? 'Edit client' : 'New client'}
      subtitle="A first name and one way to reach them is enough."
      form={form}
      submitLabel="Save client"
      onSubmit={saveRecord.mutateAsync}
      onSaved={({ id: clientId }) =>
        booking
          ? navigation.replace('StaffBookPerson', { ...booking, clientId })
          : navigation.popTo('Client', { clientId })
      }
    >
      <TextField
        {...fieldProps}
        name="firstName"
        label="First name"
        autoCapitalize="words"
      />
      <TextField
        {...fieldProps}
        name="lastName"
        label="Last name"
        autoCapitalize="words"
      />
      <TextField
        {...phoneInputProps}
        {...fieldProps}
        name="phone"
        label="Phone number"
      />
      <TextField
        {...emailInputProps}
        {...fieldProps}
        name="email"
        label="E-mail address"
        hint="Signing in with this address opens their visits, so check it with them."
      />
    </FormScreen>
  );
}
