import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';

/** Returns a unit's price for the stay, or the reason why it cannot be booked. */
export function describeQuote(t, quote, currency) {
  if (!quote.isFree) return t('reservationForm.unitBooked');
  if (!quote.isBookable) return t('reservationForm.unitTooSmall', { count: quote.maxGuests });
  return formatMoney(quote.totalPrice, currency);
}

export function UnitOption({ quote, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const selectionTint = quote.isBookable ? 'green' : 'red';
  const color = isSelected ? selectionTint : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        !quote.isBookable && styles.unavailable,
        isSelected && styles[selectionTint],
      ]}
    >
      <Text variant="label" color={color} numberOfLines={1}>
        {quote.unitName}
      </Text>
      <Row gap="xs">
        <Text variant="secondary" color={color} numberOfLines={1}>
          {describeQuote(t, quote, currency)}
        </Text>
        {quote.isBookable && quote.violations.length > 0 && (
          <Icon name="alert-outline" size={14} color="amber" />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minWidth: 92,
    maxWidth: 180,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  unavailable: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  green: { borderColor: colors.primary, backgroundColor: colors.tints.green.background },
  red: { borderColor: colors.danger, backgroundColor: colors.tints.red.background },
}));
