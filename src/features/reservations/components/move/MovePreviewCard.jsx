import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../../../components';
import { previewSegments } from '../../moveForm';
import { replacePrice } from '../../quoteLines';
import { StaySegments } from '../detail/StaySegments';
import { QuoteButton } from '../form/QuoteSheet';
import { StoredPriceField } from '../form/StoredPriceField';

/**
 * The stay as it is until a unit is chosen, and then the stay and its price after the move. `price`
 * is null while the typed one is invalid.
 */
export function MovePreviewCard({ form, reservation, selection, price }) {
  const { t } = useTranslation();
  const { selectedQuote, fromDate } = selection;
  if (!selectedQuote?.isBookable) {
    return (
      <Card title={t('reservations.move.currentStay')}>
        <StaySegments segments={reservation.segments} />
      </Card>
    );
  }
  const quote = replacePrice(selectedQuote, price ?? reservation.totalPrice);
  return (
    <Card title={t('reservations.move.preview')} action={<QuoteButton isInline quote={quote} />}>
      <StaySegments segments={previewSegments(reservation, selectedQuote, fromDate)} />
      <Divider />
      <StoredPriceField form={form} reservation={reservation} />
    </Card>
  );
}
