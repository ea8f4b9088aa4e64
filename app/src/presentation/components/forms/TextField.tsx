import { joinDetails } from '@featherline/contract/formatting/text';
import { type Ref, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/textStyles';
import { useTheme } from '../../theme/ThemeProvider';
import {
  type FieldBinding,
  FieldFrame,
  type FieldFrameProps,
  useInputStyles,
} from './FieldFrame';

export const emailInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const phoneInputProps = {
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  isInvalid,
  onBlur,
  style,
  ...inputProps
}: InputProps): React.JSX.Element {
  const inputStyles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      {...inputProps}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        textStyles.input,
        { color: colors.text },
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        style,
      ]}
    />
  );
}

export interface LabelledInputProps extends InputProps, FieldFrameProps {
  /** Makes the input multiline and shows a count. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
}

export function LabelledInput({
  label,
  hint,
  errorMessage,
  characterLimit,
  ...inputProps
}: LabelledInputProps): React.JSX.Element {
  const isMultiline = characterLimit !== undefined;
  const characterCount =
    isMultiline && `${inputProps.value?.length ?? 0} / ${characterLimit}`;

  return (
    <FieldFrame
      label={label}
      hint={joinDetails(characterCount, hint)}
      errorMessage={errorMessage}
    >
      <Input
        aria-label={label}
        {...inputProps}
        isInvalid={Boolean(errorMessage)}
        multiline={isMultiline}
        style={isMultiline && styles.multiline}
      />
    </FieldFrame>
  );
}

export type TextFieldProps<Values extends FieldValues> = FieldBinding<
  Values,
  string | undefined
> &
  LabelledInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values>): React.JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
});
