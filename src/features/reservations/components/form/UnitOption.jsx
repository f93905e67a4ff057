import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles, radii, sizes, spacing } from '../../../../theme';
import { formatMoney } from '../../../../utils/numberFormats';
import { isAvailable } from '../../reservationForm';

/** Returns a unit's whole price for the stay, or the reason why it cannot be booked. */
export function describeQuote(t, quote, currency) {
  if (quote.isHeld) return t('reservationForm.unitBooked');
  if (!quote.isBookable) return t('reservationForm.unitTooSmall', { count: quote.maxGuests });
  if (!quote.isFree) {
    const isBlocked = quote.violations.some(({ code }) => code === 'blocked');
    return isBlocked ? t('reservationForm.unitBlocked') : t('reservationForm.unitClosed');
  }
  return formatMoney(quote.billAmount, currency);
}

export function UnitOption({ quote, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const description = describeQuote(t, quote, currency);
  const selectionTint = quote.isBookable ? 'green' : 'red';
  const color = isSelected ? selectionTint : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={`${quote.unitName}, ${description}`}
      aria-checked={isSelected}

      onPress={onPress}
      style={[
        styles.option,
        !isAvailable(quote) && styles.unavailable,
        isSelected && styles[selectionTint],
      ]}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={20} color={color} />
      <Text variant="label" color={color} numberOfLines={2} style={styles.name}>
        {quote.unitName}
      </Text>
      <Row gap="xs">
        <Text variant="secondary" color={color} numberOfLines={1}>
          {description}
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
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  name: { flex: 1 },
  unavailable: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  green: { borderColor: colors.primary, backgroundColor: colors.tints.green.background },
  red: { borderColor: colors.danger, backgroundColor: colors.tints.red.background },
}));
