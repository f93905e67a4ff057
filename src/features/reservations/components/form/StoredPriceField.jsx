import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField, TextButton } from '../../../../components';
import { formatAmountText } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';

/** Displays the price of `reservation` until the user types another or confirms an estimate. */
export function StoredPriceField({ form, reservation }) {
  const { t } = useTranslation();
  const { totalPrice, currency, priceEstimated } = reservation;
  const isUnchanged = useWatch({ control: form.control, name: 'totalPrice' }) === null;
  const storedText = formatAmountText(totalPrice);
  const price = formatMoney(totalPrice, currency);
  const [hint, restoreLabel] = priceEstimated
    ? [t('reservationForm.priceEstimated'), t('reservationForm.restoreEstimate', { price })]
    : [t('reservationForm.priceAgreed'), t('reservationForm.restorePrice', { price })];

  function setPriceText(text) {
    form.setValue('totalPrice', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View>
      <AmountField
        control={form.control}
        name="totalPrice"
        label={t('reservationForm.totalPrice')}
        hint={isUnchanged && hint}
        currency={currency}
        fallbackText={storedText}
      />
      {isUnchanged && priceEstimated && (
        <TextButton
          icon="check"
          label={t('reservationForm.confirmPrice')}
          onPress={() => setPriceText(storedText)}
          style={styles.button}
        />
      )}
      {!isUnchanged && (
        <TextButton
          icon="restore"
          label={restoreLabel}
          onPress={() => setPriceText(null)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
