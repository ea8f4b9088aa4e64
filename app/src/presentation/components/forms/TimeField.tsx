import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A time of day as free text. The form's schema reads it with `typedTimeOfDay`. */
export function TimeField<Values extends FieldValues>(
  fieldProps: TextFieldProps<Values>,
): React.JSX.Element {
  return (
    <TextField
      {...fieldProps}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
