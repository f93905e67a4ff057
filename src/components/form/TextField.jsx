import { useController } from 'react-hook-form';

import { TextInput } from '../TextInput';
import { Field } from './Field';

/** `fallbackText` is displayed while the field's value is null. */
export function TextField({ control, name, label, hint, fallbackText = '', ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value ?? fallbackText}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
