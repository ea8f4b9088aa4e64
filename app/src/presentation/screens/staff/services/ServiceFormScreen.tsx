import {
  type CreateServiceRequest,
  type Service,
  SERVICE_TEXT_MAX_LENGTH,
} from '@featherline/contract/services';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { labelsByBrowShape } from '../../../../domain/brows/labels';
import { labelsByCategory } from '../../../../domain/services';
import { showToast } from '../../../components/common/ToastHost';
import {
  buildOptions,
  ChoiceField,
  MultiChoiceField,
} from '../../../components/forms/ChoiceFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { navigateUnguarded } from '../../../components/forms/UnsavedChangesGuard';
import { ConfirmedButton } from '../../../components/sheets/ConfirmedButton';
import {
  useRemoveService,
  useSaveService,
} from '../../../hooks/staff/useServiceMenu';
import type { StackScreenProps } from '../../../navigation/routes';
import { getServiceFormValues, serviceFormSchema } from './serviceForm';

function DeleteServiceButton({
  service,
}: {
  service: Service;
}): React.JSX.Element {
  const removal = useRemoveService();
  const navigation = useNavigation();

  async function deleteService(): Promise<void> {
    const { outcome } = await removal.mutateAsync(service.id);
    showToast(
      outcome === 'deleted'
        ? `${service.name} was deleted`
        : `${service.name} has visits, so it was hidden instead`,
    );
    navigateUnguarded(navigation.goBack);
  }

  return (
    <ConfirmedButton
      label="Delete service"
      confirmation={{
        title: `Delete ${service.name}?`,
        message:
          'Clients won’t be able to book it. If it has ever been booked, it’s hidden instead and those visits stay.',
        confirmLabel: 'Delete',
        onConfirm: deleteService,
      }}
    />
  );
}

export function ServiceFormScreen({
  route,
}: StackScreenProps<'ServiceForm'>): React.JSX.Element {
  const { service } = route.params;
  const saveService = useSaveService(service?.id);
  const form = useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: getServiceFormValues(service),
  });
  const { control } = form;
  const isBrowService = form.watch('category') === 'brow';

  async function submitService(details: CreateServiceRequest): Promise<void> {
    await saveService.mutateAsync(
      isBrowService ? details : { ...details, browStyleTags: [] },
    );
  }

  return (
    <FormScreen
      title={service ? 'Edit service' : 'New service'}
      form={form}
      submitLabel="Save service"
      onSubmit={submitService}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={buildOptions(labelsByCategory)}
      />
      <TextField
        control={control}
        name="durationMin"
        label="Duration in minutes"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="priceCents"
        label="Price"
        inputMode="decimal"
        hint={service && 'Visits already booked keep their price and length.'}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        characterLimit={SERVICE_TEXT_MAX_LENGTH}
      />
      <TextField
        control={control}
        name="preparation"
        label="How to prepare"
        hint="Shown before the visit."
        characterLimit={SERVICE_TEXT_MAX_LENGTH}
      />
      <TextField
        control={control}
        name="aftercare"
        label="Aftercare"
        hint="Shown after the visit."
        characterLimit={SERVICE_TEXT_MAX_LENGTH}
      />
      {isBrowService && (
        <MultiChoiceField
          control={control}
          name="browStyleTags"
          label="Brow styles"
          hint="The brow preview recommends this service for these styles."
          options={buildOptions(labelsByBrowShape)}
        />
      )}
      <TextField
        control={control}
        name="rebookIntervalDays"
        label="Days until it’s due again (optional)"
        inputMode="numeric"
        hint="Clients are invited to rebook for that day."
      />
      <SwitchField
        control={control}
        name="requiresPatchTest"
        label="Needs a patch test"
        description="Clients without one are asked to arrange it."
      />
      <SwitchField
        control={control}
        name="active"
        label="On the menu"
        description="Turn this off to hide it from booking."
      />
      {service && <DeleteServiceButton service={service} />}
    </FormScreen>
  );
}
