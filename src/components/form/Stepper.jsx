import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../../device/haptics';
import { IconButton } from '../IconButton';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';

/** Changes an integer from `min` to `max`, both inclusive. */
export function Stepper({ label, value, onChange, min, max, hasError, style }) {
  const { t } = useTranslation();

  function changeValue(difference) {
    playSelectionHaptic();
    onChange(value + difference);
  }

  return (
    <InputFrame role="group" aria-label={label} hasError={hasError} style={[styles.frame, style]}>
      <IconButton
        icon="minus"
        size={22}
        color="primary"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text aria-live="polite" variant="section" isTabular>
        {value}
      </Text>
      <IconButton
        icon="plus"
        size={22}
        color="primary"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 2, gap: 0, justifyContent: 'space-between' },
});
