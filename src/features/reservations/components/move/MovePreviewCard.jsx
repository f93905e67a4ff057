import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../../../components';
import { parseAmountText } from '../../../../utils/amounts';
import { previewSegments } from '../../moveForm';
import { StaySegments } from '../detail/StaySegments';
import { PriceProposal } from '../form/PriceProposal';
import { RevertedPriceNotice } from '../form/QuoteNotices';
import { StoredPriceField } from '../form/StoredPriceField';

/** The stay as it is until a unit is chosen, and then the stay and its price after the move. */
export function MovePreviewCard({ form, reservation, selection, priceAcceptance }) {
  const { t } = useTranslation();
  const { selectedQuote, fromDate } = selection;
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
        priceAcceptance={priceAcceptance}
      />
    </Card>
  );
}

function MovePriceField({ form, reservation, proposedPrice, priceAcceptance }) {
  const { totalPrice: agreedPrice, currency } = reservation;
  const typedText = useWatch({ control: form.control, name: 'totalPrice' });
  const price = typedText === null ? agreedPrice : parseAmountText(typedText, currency);
  const hasProposal = Number(price) !== Number(proposedPrice);
  const [declinedPrice, setDeclinedPrice] = useState(null);

  return (
    <>
      <StoredPriceField form={form} reservation={reservation} />
      {priceAcceptance.isReverted && !hasProposal && (
        <RevertedPriceNotice price={price} currency={currency} />
      )}
      {hasProposal && proposedPrice !== declinedPrice && (
        <PriceProposal
          currentPrice={price ?? agreedPrice}
          proposedPrice={proposedPrice}
          currency={currency}
          onAccept={() => priceAcceptance.acceptPrice(proposedPrice)}
          onDecline={() => setDeclinedPrice(proposedPrice)}
        />
      )}
    </>
  );
}
