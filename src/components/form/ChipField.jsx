import { useController } from 'react-hook-form';

import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

/**
 * Picks one of a few `options`, each `{ value, label }` with an optional `leading` element. A null
 * value selects `fallbackValue`.
 */
export function ChipField({ control, name, label, hint, options, fallbackValue = null }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const selectedValue = field.value ?? fallbackValue;
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error}>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === selectedValue}
            isSelected={option.value === selectedValue}
            label={option.label}
            leading={option.leading}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
