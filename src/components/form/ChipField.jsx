import { useController } from 'react-hook-form';

import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

/** Picks one of a few `options`, each `{ value, label }`. */
export function ChipField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === field.value}
            isSelected={option.value === field.value}
            label={option.label}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
