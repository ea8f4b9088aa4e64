import { DATE_FORMAT } from '@featherline/contract/formatting/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../domain/deviceAdapters';

/** The picker works in the phone's zone. Noon exists on every date, whereas daylight saving can skip midnight. */
function convertToLocalNoon(date: string): Date {
  return moment(`${date}T12:00`).toDate();
}

export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
  onClose,
}: DatePickerProps): React.JSX.Element {
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'spinner'}
      themeVariant={colorScheme}
      value={convertToLocalNoon(value)}
      minimumDate={minimumDate ? convertToLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? convertToLocalNoon(maximumDate) : undefined}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) {
          onClose();
        }
        onChange(moment(date).format(DATE_FORMAT));
      }}
    />
  );
}
