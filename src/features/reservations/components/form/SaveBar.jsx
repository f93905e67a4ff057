import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '../../../../components';
import { playErrorHaptic } from '../../../../device/haptics';
import { parseAmountText } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';
import { useCurrentProperty } from '../../../properties/hooks/useCurrentProperty';
import { useStayQuote } from '../../hooks/useStayQuote';
import { RefusalNotice } from '../RefusalNotice';

const STAY_FIELD_NAMES = ['arrival', 'departure', 'adults', 'children', 'unitId'];

/** Shows the total, and saves the form with the unit and the price that it displays. */
export function SaveBar({ form, mutation }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { availabilityQuery, selectedQuote, nightCount } = useStayQuote(form.control);
  const typedPrice = useWatch({ control: form.control, name: 'totalPrice' });
  const totalPrice =
    typedPrice === null ? selectedQuote?.totalPrice : parseAmountText(typedPrice, currency);
  useRefusalReset(form, mutation);

  function saveReservation(overrideRestrictions) {
    const sendValues = (values) =>
      mutation.mutate({
        ...values,
        unitId: selectedQuote.unitId,
        totalPrice,
        overrideRestrictions,
      });
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  return (
    <>
      <RefusalNotice error={mutation.error} onOverride={() => saveReservation(true)} />
      <Row gap="md">
        <Column accessible isFlexible>
          <Text variant="caption" color="textMuted">
            {t('reservationForm.totalForNights', { count: nightCount })}
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {totalPrice ? formatMoney(totalPrice, currency) : '–'}
          </Text>
        </Column>
        <Button
          label={t('common.save')}
          requiresConnection
          disabled={!selectedQuote}
          isLoading={mutation.isPending || availabilityQuery.isPlaceholderData}
          onPress={() => saveReservation(false)}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
}

/** A refusal describes one stay, so it is cleared when the dates, the party or the unit change. */
function useRefusalReset({ subscribe, clearErrors }, { isError, reset }) {
  useEffect(() => {
    if (!isError) return undefined;
    return subscribe({
      name: STAY_FIELD_NAMES,
      formState: { values: true },
      callback({ type }) {
        if (type !== 'change') return;
        reset();
        clearErrors(STAY_FIELD_NAMES);
      },
    });
  }, [isError, reset, subscribe, clearErrors]);
}

const styles = StyleSheet.create({ saveButton: { minWidth: '42%' } });
