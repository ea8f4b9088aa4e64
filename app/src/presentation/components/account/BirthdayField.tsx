import type { FieldValues } from 'react-hook-form';
import { useToday } from '../../hooks/useServerTime';
import { DateField } from '../forms/DateField';
import type { FieldBinding } from '../forms/FieldFrame';

const EARLIEST_BIRTHDAY = '1900-01-01';
const INITIAL_BIRTHDAY = '1995-01-01';

export function BirthdayField<Values extends FieldValues>(
  fieldProps: FieldBinding<Values, string | null> & { hint?: string },
): React.JSX.Element {
  return (
    <DateField
      {...fieldProps}
      label="Birthday (optional)"
      isClearable
      initialDate={INITIAL_BIRTHDAY}
      minimumDate={EARLIEST_BIRTHDAY}
      maximumDate={useToday()}
    />
  );
}
