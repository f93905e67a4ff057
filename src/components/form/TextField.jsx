import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { TextInput } from '../TextInput';
import { Field } from './Field';
import { useFieldWarning } from './fieldWarnings';

/** `fallbackText` is displayed while the field's value is null. */
export function TextField({ control, name, label, hint, fallbackText = '', ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { error } = fieldState;
  const warning = useFieldWarning(name, fieldState);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);

  // Focusing an input scrolls to it only if it does not have the focus yet.
  useImperativeHandle(ref, () => ({
    focus: () => (inputRef.current?.isFocused() ? fieldRef : inputRef).current?.focus(),
  }));

  return (
    <Field ref={fieldRef} label={label} hint={hint} warning={warning} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value ?? fallbackText}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        hasWarning={Boolean(warning)}
        {...inputProps}
      />
    </Field>
  );
}
