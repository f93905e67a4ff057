import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuoteSheet } from './QuoteSheet';
import { Button, Icon, Row, Text, Touchable } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { sizes } from '../../../../theme';
import { sumAmounts } from '../../../../utils/amounts';
import { countDaysBetween } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';

/**
 * The whole price of `quotes`, which opens their lines, beside the Save button, which takes
 * `buttonProps`. `fallbackPrice` is shown while there is no quote.
 */
export function SaveBar({ control, quotes, fallbackPrice, ...buttonProps }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [arrival, departure] = useWatch({ control, name: ['arrival', 'departure'] });
  const hasQuotes = quotes.length > 0;
  const total = hasQuotes ? sumAmounts(quotes.map((quote) => quote.billAmount)) : fallbackPrice;
  const Total = hasQuotes ? Touchable : View;

  return (
    <Row gap="md">
      <Total
        accessible
        {...(hasQuotes && {
          accessibilityHint: t('reservationForm.quote.title'),
          onPress: () => setIsSheetOpen(true),
        })}
        style={styles.total}
      >
        <Text variant="caption" color="textMuted">
          {t('reservationForm.totalForNights', { count: countDaysBetween(arrival, departure) })}
        </Text>
        <Row gap="xs">
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {total ? formatMoney(total, currency) : '–'}
          </Text>
          {hasQuotes && <Icon name="chevron-up" size={20} color="primary" />}
        </Row>
      </Total>
      <Button
        label={t('common.save')}
        requiresConnection
        style={styles.saveButton}
        {...buttonProps}
      />
      <QuoteSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} quotes={quotes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
  saveButton: { minWidth: '38%' },
});
