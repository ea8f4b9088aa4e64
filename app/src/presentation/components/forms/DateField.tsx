import { formatDate } from '@featherline/contract/formatting/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDeviceAdapters } from '../../hooks/useDeviceAdapters';
import { useTheme } from '../../theme/ThemeProvider';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import {
  type FieldBinding,
  FieldFrame,
  type FieldFrameProps,
  useInputStyles,
} from './FieldFrame';

interface DateFieldProps extends FieldFrameProps {
  /** The date that the picker opens on while the field is empty. */
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  isClearable?: boolean;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  initialDate,
  isClearable,
  ...dateLimits
}: FieldBinding<Values, string | null> & DateFieldProps): React.JSX.Element {
  const inputStyles = useInputStyles();
  const { colorScheme } = useTheme();
  const { DatePicker } = useDeviceAdapters();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date: string | null = field.value;
  const dateText = date ? formatDate(date, 'withYear') : 'Choose a date';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function clearDate(): void {
    setIsPickerOpen(false);
    field.onChange(null);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Row gap="sm">
        <Column fill>
          <Touchable
            aria-label={`${label}: ${dateText}`}
            aria-expanded={isPickerOpen}
            onPress={togglePicker}
            style={[
              inputStyles.box,
              isPickerOpen && inputStyles.focused,
              fieldState.invalid && inputStyles.invalid,
            ]}
          >
            <Row justify="space-between">
              <Text variant="input" color={date ? 'text' : 'secondaryText'}>
                {dateText}
              </Text>
              <Icon icon={CalendarDays} />
            </Row>
          </Touchable>
        </Column>
        {isClearable && date && (
          <IconButton icon={X} label={`Clear ${label}`} onPress={clearDate} />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          {...dateLimits}
          value={date ?? initialDate}
          colorScheme={colorScheme}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
