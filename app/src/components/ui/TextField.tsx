import { useRef, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Pressable, type TextInput as NativeTextInput } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'ref'>;

export function TextField({
  label,
  error,
  warning,
  className,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={className}
      onPress={() => inputRef.current?.focus()}
    >
      <FieldFrame label={label} error={error} warning={warning} isFocused={isFocused}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </FieldFrame>
    </Pressable>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called after the form has taken the user's edit. */
  onEdit?(): void;
}

/** A TextField bound to react-hook-form. The form's schema supplies translated error messages. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onEdit?.();
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
