import {
  PERK_DESCRIPTION_MAX_LENGTH,
  type PerkDetails,
  perkDetailsSchema,
} from '@featherline/contract/rewards';
import { TIERS } from '@featherline/contract/users';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '../../../components/forms/ChoiceFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { navigateUnguarded } from '../../../components/forms/UnsavedChangesGuard';
import { ConfirmedButton } from '../../../components/sheets/ConfirmedButton';
import { useDeletePerk, useSavePerk } from '../../../hooks/staff/usePerks';
import type { StackScreenProps } from '../../../navigation/routes';

const NEW_PERK_VALUES: PerkDetails = {
  tier: 'Bronze',
  title: '',
  description: '',
};

export function PerkFormScreen({
  navigation,
  route,
}: StackScreenProps<'PerkForm'>): React.JSX.Element {
  const { perk } = route.params;
  const savePerk = useSavePerk(perk?.id);
  const deletion = useDeletePerk();
  const form = useForm({
    resolver: zodResolver(perkDetailsSchema),
    defaultValues: perk ?? NEW_PERK_VALUES,
  });

  return (
    <FormScreen
      title={perk ? 'Edit perk' : 'New perk'}
      form={form}
      submitLabel="Save perk"
      onSubmit={savePerk.mutateAsync}
    >
      <ChoiceField
        control={form.control}
        name="tier"
        label="Tier"
        options={TIERS.map(tier => ({ value: tier, label: tier }))}
      />
      <TextField control={form.control} name="title" label="Title" />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        characterLimit={PERK_DESCRIPTION_MAX_LENGTH}
      />
      {perk && (
        <ConfirmedButton
          label="Delete perk"
          confirmation={{
            title: 'Delete this perk?',
            message: 'Clients will no longer see it in Rewards.',
            confirmLabel: 'Delete',
            onConfirm: () =>
              deletion.mutateAsync(perk.id, {
                onSuccess: () => navigateUnguarded(navigation.goBack),
              }),
          }}
        />
      )}
    </FormScreen>
  );
}
