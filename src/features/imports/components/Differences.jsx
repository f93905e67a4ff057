import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';

/** Lists `differences` as the stored value followed by the file's. */
export function Differences({ differences, currency }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function formatValue(field, value) {
    switch (field) {
      case 'arrival':
      case 'departure':
        return formatDate(value);
      case 'totalPrice':
        return formatMoney(value, currency);
      case 'status':
        return t(`reservations.status.${value}`);
      case 'priceEstimated':
        return value ? t('imports.changes.yes') : t('imports.changes.no');
      default:
        return String(value);
    }
  }

  return (
    <Column gap="sm" style={styles.panel}>
      {differences.map(({ field, storedValue, fileValue }) => {
        const name = t(`imports.fields.${field === 'unitName' ? 'unit' : field}`);
        const storedText = formatValue(field, storedValue);
        const fileText = formatValue(field, fileValue);
        return (
          <Row
            key={field}
            isSpread
            isWrapping
            accessible
            role="group"
            aria-label={t('imports.changes.difference', { name, storedText, fileText })}
          >
            <Text variant="secondary" color="textSecondary">
              {name}
            </Text>
            <Row gap="xs" isWrapping style={styles.values}>
              <Text variant="secondary" color="textSecondary" isTabular>
                {storedText}
              </Text>
              <Icon name="arrow-right" size={16} color="textMuted" />
              <Text variant="label" isTabular>
                {fileText}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  values: { maxWidth: '100%' },
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
}));
