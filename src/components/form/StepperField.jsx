import { useController } from 'react-hook-form';

import { Field } from './Field';
import { Stepper } from './Stepper';

export function StepperField({ control, name, label, min, max }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Field ref={ref} label={label} error={fieldState.error}>
      <Stepper
        label={label}
        value={field.value}
        onChange={field.onChange}
        min={min}
        max={max}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}
