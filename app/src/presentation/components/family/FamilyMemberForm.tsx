import {
  type FamilyMember,
  type FamilyMemberDetails,
  familyMemberDetailsSchema,
} from '@featherline/contract/familyMembers';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { labelsByRelation } from '../../../domain/family';
import { BirthdayField } from '../account/BirthdayField';
import { buildOptions, ChoiceField } from '../forms/ChoiceFields';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';

interface FamilyMemberFormProps extends PropsWithChildren {
  familyMember?: FamilyMember;
  onSubmit: (details: FamilyMemberDetails) => Promise<FamilyMember>;
  onSaved?: (familyMember: FamilyMember) => void;
}

export function FamilyMemberForm({
  familyMember,
  children,
  ...formProps
}: FamilyMemberFormProps): React.JSX.Element {
  const form = useForm({
    resolver: zodResolver(familyMemberDetailsSchema),
    defaultValues: familyMember ?? {
      firstName: '',
      lastName: '',
      relation: undefined,
      birthday: null,
    },
  });

  return (
    <FormScreen
      title={familyMember ? 'Edit family member' : 'Add a family member'}
      form={form}
      submitLabel="Save"
      {...formProps}
    >
      <TextField
        control={form.control}
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={form.control}
        name="lastName"
        label="Last name"
        autoCapitalize="words"
        autoComplete="family-name"
      />
      <ChoiceField
        control={form.control}
        name="relation"
        label="Relation"
        options={buildOptions(labelsByRelation)}
      />
      <BirthdayField control={form.control} name="birthday" />
      {children}
    </FormScreen>
  );
}
