import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStayQuote } from './StayQuoteProvider';
import { AmountField, TextButton } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatAmountText, parseAmountText } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';
import { SurchargeHint } from '../../../billing/components/SurchargeHint';
import { useSurchargedStay } from '../../hooks/useSurchargedStay';

/** Shows the quoted price while `totalPrice` is null, and offers it once the user has typed one. */
export function PriceField({ form }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const typedText = useWatch({ control: form.control, name: 'totalPrice' });
  const { shownQuote, selectedQuote, acceptLatestQuote } = useStayQuote();
  const ratePrice = selectedQuote?.totalPrice;
  const differsFromRates =
    typedText !== null &&
    ratePrice !== undefined &&
    Number(parseAmountText(typedText, currency)) !== Number(ratePrice);

  function restoreRatePrice() {
    acceptLatestQuote();
    form.setValue('totalPrice', null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View>
      <AmountField
        control={form.control}
        name="totalPrice"
        label={t('reservationForm.totalPrice')}
        hint={typedText === null && ratePrice && t('reservationForm.priceFromRates')}
        currency={currency}
        fallbackText={shownQuote && formatAmountText(shownQuote.totalPrice)}
      />
      {shownQuote && <Surcharges control={form.control} unitId={shownQuote.unitId} />}
      {differsFromRates && (
        <TextButton
          icon="restore"
          label={t('reservationForm.useRatePrice', { price: formatMoney(ratePrice, currency) })}
          onPress={restoreRatePrice}
          style={styles.resetButton}
        />
      )}
    </View>
  );
}

function Surcharges({ control, unitId }) {
  return <SurchargeHint stay={useSurchargedStay(control, unitId)} />;
}

const styles = StyleSheet.create({ resetButton: { alignSelf: 'flex-start' } });
