import { type ReactElement, type ReactNode, useState } from 'react';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  /** An icon button inside the field. */
  trailing?: ReactNode;
  onBlur?(): void;
}

export function TextField({
  label,
  note,
  hint,
  error,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} note={note} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}
