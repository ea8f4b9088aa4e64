import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import type { FieldBinding } from './FieldFrame';

interface SwitchLabels {
  label: string;
  description: string;
}

interface SwitchCardProps extends SwitchLabels {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchCard({
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchCardProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={label}
            value={value}
            disabled={disabled}
            onValueChange={onChange}
            thumbColor={colors.onBrand}
            trackColor={{ false: colors.outline, true: colors.primary }}
            ios_backgroundColor={colors.outline}
          />
        }
      />
    </RowGroup>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldBinding<Values, boolean> & SwitchLabels): React.JSX.Element {
  const { field } = useController({ control, name });
  return (
    <SwitchCard {...labels} value={field.value} onChange={field.onChange} />
  );
}
