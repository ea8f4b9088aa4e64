import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';
import { QueryBoundary } from '../../common/QueryBoundary';
import { MultiChoiceField } from '../../forms/ChoiceFields';
import type { FieldBinding } from '../../forms/FieldFrame';

export function OfferedServicesField<Values extends FieldValues>(
  binding: FieldBinding<Values, string[]>,
): React.JSX.Element {
  return (
    <QueryBoundary query={useServices()} skeletonHeights={[160]}>
      {services => (
        <MultiChoiceField
          {...binding}
          label="Services offered"
          hint={
            services.length === 0
              ? 'The menu is empty. Add a service in Services first.'
              : undefined
          }
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </QueryBoundary>
  );
}
