import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStayQuote } from './StayQuoteProvider';
import { AmountField, Text, TextButton } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatAmountText, parseAmountText, sumAmounts } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';
import { describeQuoteLine, hasSurcharges, isSurcharge } from '../../quoteLines';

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
      {shownQuote && hasSurcharges(shownQuote) && (
        <SurchargeHint quote={shownQuote} currency={currency} />
      )}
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

/** Names what the stay is charged on top of the price in the field. */
function SurchargeHint({ quote, currency }) {
  const { t } = useTranslation();
  const lines = quote.lines.filter(isSurcharge);
  const titles = lines.map((line) => describeQuoteLine(line, currency).title);
  return (
    <Text aria-live="polite" variant="secondary" color="textSecondary">
      {t('bill.surcharges', {
        amount: formatMoney(sumAmounts(lines.map((line) => line.amount)), currency),
        items: [...new Set(titles)].join(', '),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ resetButton: { alignSelf: 'flex-start' } });
