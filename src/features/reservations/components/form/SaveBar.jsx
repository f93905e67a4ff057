import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { countDaysBetween } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';

/** The stay's total beside the Save button, which takes `buttonProps`. */
export function SaveBar({ control, totalPrice, ...buttonProps }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const [arrival, departure] = useWatch({ control, name: ['arrival', 'departure'] });

  return (
    <Row gap="md">
      <Column accessible isFlexible>
        <Text variant="caption" color="textMuted">
          {t('reservationForm.totalForNights', { count: countDaysBetween(arrival, departure) })}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {totalPrice ? formatMoney(totalPrice, currency) : '–'}
        </Text>
      </Column>
      <Button
        label={t('common.save')}
        requiresConnection
        style={styles.saveButton}
        {...buttonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ saveButton: { minWidth: '42%' } });
