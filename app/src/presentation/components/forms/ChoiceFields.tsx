import { type FieldValues, useController } from 'react-hook-form';
import { Chip } from '../common/Chip';
import { Row } from '../common/Flex';
import type { Option } from '../common/SegmentedControl';
import {
  type FieldBinding,
  FieldFrame,
  type FieldFrameProps,
} from './FieldFrame';

interface ChoiceProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
}

export function buildOptions<Value extends string>(
  labelsByValue: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map(value => ({
    value,
    label: labelsByValue[value],
  }));
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FieldBinding<Values, string> & ChoiceProps<string>): React.JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <Row wrap gap="sm" role="radiogroup" aria-label={frameProps.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FieldBinding<Values, string[]> & ChoiceProps<string>): React.JSX.Element {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(value: string): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter(selected => selected !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <Row wrap gap="sm">
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
