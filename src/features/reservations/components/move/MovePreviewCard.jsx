import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../../../components';
import { formatAmountText, parseAmountText } from '../../../../utils/amounts';
import { useMoveQuotes } from '../../hooks/useMoveQuotes';
import { previewSegments } from '../../moveForm';
import { StaySegments } from '../detail/StaySegments';
import { PriceProposal } from '../form/PriceProposal';
import { StoredPriceField } from '../form/StoredPriceField';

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
  const { totalPrice: agreedPrice, currency } = reservation;
  const typedText = useWatch({ control: form.control, name: 'totalPrice' });
  const price = typedText === null ? agreedPrice : parseAmountText(typedText, currency);

  function applyProposedPrice() {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('totalPrice', formatAmountText(proposedPrice), options);
  }

  return (
    <>
      <StoredPriceField form={form} reservation={reservation} />
      {Number(price) !== Number(proposedPrice) && (
        <PriceProposal
          key={proposedPrice}
          currentPrice={price ?? agreedPrice}
          proposedPrice={proposedPrice}
          currency={currency}
          onAccept={applyProposedPrice}
        />
      )}
    </>
  );
}
