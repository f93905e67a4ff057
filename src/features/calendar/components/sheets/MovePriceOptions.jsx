import { useTranslation } from 'react-i18next';

import { ListRow, RadioCards, Text } from '../../../../components';
import { formatMoney } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';

/** Chooses between the agreed price, for which `value` is null, and the proposed one. */
export function MovePriceOptions({ proposal, value, onChange }) {
  const { t } = useTranslation();
  const { totalPrice, currency } = proposal.reservation;
  const agreedPrice = formatMoney(totalPrice, currency);
  const difference = Number(proposal.priceDifference);
  if (difference === 0) {
    const price = <Text variant="section">{agreedPrice}</Text>;
    return <ListRow title={t('calendar.move.samePrice')} trailing={price} />;
  }

  const differenceKey = difference > 0 ? 'priceIncrease' : 'priceDecrease';
  const amount = formatMoney(Math.abs(difference), currency);
  const options = [
    { value: null, label: t('calendar.move.keepPrice'), description: agreedPrice },
    {
      value: proposal.proposedPrice,
      label: t('calendar.move.useRates'),
      description: joinDetails(
        formatMoney(proposal.proposedPrice, currency),
        t(`calendar.move.${differenceKey}`, { amount }),
      ),
    },
  ];
  const label = t('calendar.move.totalPrice');
  return <RadioCards label={label} options={options} value={value} onChange={onChange} />;
}
