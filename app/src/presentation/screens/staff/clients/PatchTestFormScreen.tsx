import { dateSchema } from '@featherline/contract/common';
import {
  formatStudioDate,
  formatStudioTime,
} from '@featherline/contract/formatting/studioTime';
import {
  PATCH_TEST_VALID_MONTHS,
  PATCH_TEST_WAIT_HOURS,
  type PatchTest,
  recordPatchTestSchema,
} from '@featherline/contract/patchTests';
import { getIsoInstant } from '@featherline/contract/time/localTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { labelsByPatchTestResult } from '../../../../domain/patchTests';
import { typedTimeOfDay } from '../../../../domain/typedInput';
import { formatZonedTime } from '../../../../domain/zonedTime';
import { RowGroup } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import {
  buildOptions,
  ChoiceField,
} from '../../../components/forms/ChoiceFields';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TimeField } from '../../../components/forms/TimeField';
import { RemovableRow } from '../../../components/staff/RemovableRow';
import {
  useClient,
  useDeletePatchTest,
  useRecordPatchTest,
} from '../../../hooks/staff/useClients';
import { useServerTime, useToday } from '../../../hooks/useServerTime';
import { useStudio } from '../../../hooks/useStudio';
import type { StackScreenProps } from '../../../navigation/routes';

const formSchema = z.object({
  result: recordPatchTestSchema.shape.result,
  date: dateSchema,
  testedAt: typedTimeOfDay,
});

function PatchTestRow({
  patchTest,
}: {
  patchTest: PatchTest;
}): React.JSX.Element {
  const { timeZone } = useStudio();
  const deletion = useDeletePatchTest();
  return (
    <RemovableRow
      title={labelsByPatchTestResult[patchTest.result]}
      subtitle={`${formatStudioDate(patchTest.testedAt, timeZone, 'withYear')} at ${formatZonedTime(patchTest.testedAt, timeZone)}`}
      question="Remove this patch test?"
      consequence="It will no longer count for or against a booking. Do this only if it was recorded by mistake."
      onRemove={() => deletion.mutateAsync(patchTest.id)}
    />
  );
}

export function PatchTestFormScreen({
  route,
}: StackScreenProps<'PatchTestForm'>): React.JSX.Element {
  const { clientId, personId } = route.params;
  const { timeZone } = useStudio();
  const now = useServerTime();
  const today = useToday();
  const person = useClient(clientId).data?.persons.find(
    ({ id }) => id === personId,
  );
  const recordTest = useRecordPatchTest(clientId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      result: undefined,
      date: today,
      testedAt: formatStudioTime(now, timeZone),
    },
  });

  async function submitTest({
    result,
    date,
    testedAt,
  }: z.output<typeof formSchema>): Promise<void> {
    await recordTest.mutateAsync({
      personId,
      result,
      testedAt: getIsoInstant(date, testedAt, timeZone),
    });
  }

  return (
    <FormScreen
      title="Record a patch test"
      subtitle={person?.name}
      form={form}
      submitLabel="Save patch test"
      onSubmit={submitTest}
    >
      <ChoiceField
        control={form.control}
        name="result"
        label="Result"
        hint={`A pass counts from ${PATCH_TEST_WAIT_HOURS} hours to ${PATCH_TEST_VALID_MONTHS} months after the test. A reaction blocks online booking of services that need one.`}
        options={buildOptions(labelsByPatchTestResult)}
      />
      <DateField
        control={form.control}
        name="date"
        label="Date"
        initialDate={today}
        maximumDate={today}
      />
      <TimeField control={form.control} name="testedAt" label="Time" />
      {person && person.patchTests.length > 0 && (
        <Section title="Earlier tests">
          <RowGroup>
            {person.patchTests.map(patchTest => (
              <PatchTestRow key={patchTest.id} patchTest={patchTest} />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
