import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccessoryRow, Column, Row, Switch, Text } from '../../../components';
import { spacing } from '../../../theme';

const MIN_LABEL_WIDTH = 144;

/**
 * A switch that sets the form field `name` to `initialValue`, or to null for no change. While it
 * is on, `children(field)` renders the field's input.
 */
export function ChangeRow({ control, name, label, initialValue, children }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const isChanged = field.value !== null;
  const noChangeText = (
    <Text variant="secondary" color="textMuted">
      {t('bulkEdit.noChange')}
    </Text>
  );
  return (
    <Column style={isChanged && styles.expanded}>
      <Row gap="md" style={styles.header}>
        <AccessoryRow
          isFlexible
          accessory={!isChanged && noChangeText}
          minTextWidth={MIN_LABEL_WIDTH}
        >
          <Text variant="title">{label}</Text>
        </AccessoryRow>
        <Switch
          label={t('bulkEdit.changeField', { label })}
          value={isChanged}
          onValueChange={(isOn) => field.onChange(isOn ? initialValue : null)}
        />
      </Row>
      {isChanged && children(field)}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingVertical: spacing.sm },
  expanded: { paddingBottom: spacing.lg },
});
