import { useState } from 'react';
import { useController } from 'react-hook-form';

import { OptionSheet } from '../OptionSheet';
import { Field } from './Field';
import { useFieldWarning } from './fieldWarnings';
import { PickerButton } from './PickerButton';

/** Picks one of `options` in an OptionSheet. `onSelect` is called after the value is set. */
export function SelectField({
  control,
  name,
  label,
  hint,
  placeholder,
  options,
  onOpen,
  onSelect,
  disabled,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const warning = useFieldWarning(name, fieldState);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption =
    field.value !== null && options.find((option) => option.value === field.value);

  function openSheet() {
    onOpen?.();
    setIsOpen(true);
  }

  function selectValue(value) {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <Field ref={ref} label={label} hint={hint} warning={warning} error={fieldState.error}>
      <PickerButton
        label={label}
        text={selectedOption && [selectedOption.symbol, selectedOption.label].join(' ').trim()}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        hasWarning={Boolean(warning)}
        disabled={disabled}
        onPress={openSheet}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={selectValue}
      />
    </Field>
  );
}
