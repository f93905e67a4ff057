import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GridText } from './GridText';
import { Icon, Sheet, Touchable } from '../../../../components';
import { Legend } from '../sheets/Legend';

export function LegendButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('calendar.legend.title');
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="information-outline" color="textMuted" />
        <GridText variant="small" color="textMuted">
          {title}
        </GridText>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Legend />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
