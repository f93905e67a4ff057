import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField, Card, Divider, TextButton } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatAmountText, parseAmountText } from '../../../../utils/amounts';
import { formatMoney } from '../../../../utils/numberFormats';
import { useMoveQuotes } from '../../hooks/useMoveQuotes';
import { previewSegments } from '../../moveForm';
import { StaySegments } from '../detail/StaySegments';

/** The stay as it is until a unit is chosen, and then the stay and its price after the move. */
export function MovePreviewCard({ form, reservation }) {
  const { t } = useTranslation();
  const { selectedQuote, fromDate } = useMoveQuotes(form.control, reservation);
  if (!selectedQuote?.isBookable) {
    return (
      <Card title={t('reservations.move.currentStay')}>
        <StaySegments segments={reservation.segments} />
      </Card>
    );
  }
  return (
    <Card title={t('reservations.move.preview')}>
      <StaySegments segments={previewSegments(reservation, selectedQuote, fromDate)} />
      <Divider />
      <MovePriceField
        form={form}
        reservation={reservation}
        proposedPrice={selectedQuote.totalPrice}
      />
    </Card>
  );
}

function MovePriceField({ form, reservation, proposedPrice }) {
  const { t } = useTranslation();
  const { totalPrice: agreedPrice, currency } = reservation;
  const typedText = useWatch({ control: form.control, name: 'totalPrice' });
  const price = typedText === null ? agreedPrice : parseAmountText(typedText, currency);

  function applyProposedPrice() {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('totalPrice', formatAmountText(proposedPrice), options);
  }

  return (
    <View>
      <AmountField
        control={form.control}
        name="totalPrice"
        label={t('reservations.move.totalPrice')}
        hint={typedText === null && t('reservations.move.priceHint')}
        currency={currency}
        fallbackText={formatAmountText(agreedPrice)}
      />
      {Number(price) !== Number(proposedPrice) && (
        <TextButton
          icon="tag-outline"
          label={t('reservations.move.useProposedPrice', {
            price: formatMoney(proposedPrice, currency),
          })}
          onPress={applyProposedPrice}
          style={styles.proposalButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  proposalButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
