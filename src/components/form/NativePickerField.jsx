import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { createStyles, fonts, useTheme } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import { useFieldWarning } from './fieldWarnings';
import { PickerButton } from './PickerButton';

const NO_VALUE = '';

/** Picks one of a few `options` with the platform's picker: a wheel on iOS, a menu on Android. */
export function NativePickerField({ control, name, label, hint, placeholder, options }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const warning = useFieldWarning(name, fieldState);
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : MenuPicker;
  const text = options.find((option) => option.value === field.value)?.label;
  return (
    <Field ref={ref} label={label} hint={hint} warning={warning} error={fieldState.error}>
      <PlatformPicker
        buttonProps={{
          label,
          text,
          placeholder,
          hasError: fieldState.invalid,
          hasWarning: Boolean(warning),
        }}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function WheelPicker({ buttonProps, options, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(null);

  function openWheel() {
    setDraftValue(value ?? options[0].value);
    setIsOpen(true);
  }

  function confirmValue() {
    onChange(draftValue);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton {...buttonProps} onPress={openWheel} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        isContentDraggable={false}
      >
        <Picker
          accessibilityLabel={buttonProps.label}
          selectedValue={draftValue}
          onValueChange={setDraftValue}
          themeVariant={theme.name}
          itemStyle={styles.wheelItem}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
        <Button label={t('common.done')} onPress={confirmValue} />
      </Sheet>
    </>
  );
}

/** The native control cannot be styled like the other inputs, so it lies transparent above one. */
function MenuPicker({ buttonProps, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View>
      <PickerButton {...buttonProps} aria-hidden />
      <Picker
        mode="dropdown"
        accessibilityLabel={buttonProps.label}
        selectedValue={value ?? NO_VALUE}
        onValueChange={(selectedValue) => onChange(selectedValue || null)}
        style={[StyleSheet.absoluteFill, styles.menuAnchor]}
      >
        <Picker.Item
          label={buttonProps.placeholder}
          value={NO_VALUE}
          enabled={false}
          style={styles.menuPlaceholder}
        />
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} style={styles.menuItem} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  wheelItem: { fontFamily: fonts.medium, fontSize: 20, color: colors.text },
  // TalkBack skips a view whose opacity is 0.
  menuAnchor: { opacity: 0.01, color: 'transparent', backgroundColor: 'transparent' },
  menuItem: { color: colors.text, backgroundColor: colors.surface },
  menuPlaceholder: { color: colors.textMuted, backgroundColor: colors.surface },
}));
