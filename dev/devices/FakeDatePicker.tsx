import { dateSchema } from '@featherline/contract/common';
import type { DatePickerProps } from '../../app/src/domain/deviceAdapters';
import { Input } from '../../app/src/presentation/components/forms/TextField';

/** Takes a typed `YYYY-MM-DD` date in place of the system's picker. */
export function FakeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): React.JSX.Element {
  function changeText(text: string): void {
    if (
      dateSchema.safeParse(text).success &&
      text >= (minimumDate ?? text) &&
      text <= (maximumDate ?? text)
    ) {
      onClose();
      onChange(text);
    }
  }

  return (
    <Input
      aria-label="Date picker"
      autoFocus
      placeholder={`Type a date, such as ${value}`}
      onChangeText={changeText}
    />
  );
}
