import { formatCount } from '@featherline/contract/formatting/text';
import {
  pointsAmountSchema,
  pointsChangeSchema,
} from '@featherline/contract/rewards';
import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getClientName } from '../../../../domain/clients';
import { typedWholeNumber } from '../../../../domain/typedInput';
import {
  buildOptions,
  ChoiceField,
} from '../../../components/forms/ChoiceFields';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import {
  useChangeClientPoints,
  useClient,
} from '../../../hooks/staff/useClients';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = z.object({
  direction: z.enum(['credit', 'debit']),
  delta: typedWholeNumber.pipe(pointsAmountSchema),
  note: pointsChangeSchema.shape.note,
});

const formsByReason = {
  redeem: {
    title: 'Redeem points',
    direction: 'debit',
    labelsByDirection: { debit: 'Spend points', credit: 'Undo a redemption' },
  },
  adjust: {
    title: 'Adjust points',
    direction: 'credit',
    labelsByDirection: { credit: 'Add points', debit: 'Take points away' },
  },
} as const;

export function PointsChangeFormScreen({
  route,
}: StackScreenProps<'PointsChangeForm'>): React.JSX.Element {
  const { clientId, reason } = route.params;
  const { title, direction, labelsByDirection } = formsByReason[reason];
  const { data: client } = useClient(clientId);
  // A retry after a lost reply reuses this id, so the server applies the change once.
  const [requestId] = useState(() => nanoid());
  const changePoints = useChangeClientPoints(clientId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { direction, delta: '', note: '' },
  });

  async function submitChange(
    values: z.output<typeof formSchema>,
  ): Promise<void> {
    await changePoints.mutateAsync({
      requestId,
      reason,
      note: values.note,
      delta: values.direction === 'credit' ? values.delta : -values.delta,
    });
  }

  return (
    <FormScreen
      title={title}
      subtitle={
        client &&
        `${getClientName(client)} has ${formatCount(client.points, 'point')}.`
      }
      form={form}
      submitLabel="Save"
      onSubmit={submitChange}
    >
      <ChoiceField
        control={form.control}
        name="direction"
        label="Change"
        options={buildOptions(labelsByDirection)}
      />
      <TextField
        control={form.control}
        name="delta"
        label="Points"
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="The client sees this in their history."
      />
    </FormScreen>
  );
}
