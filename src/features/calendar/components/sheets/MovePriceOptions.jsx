import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, Text } from '../../../../components';
import { formatMoney } from '../../../../utils/numberFormats';

/** Chooses between the agreed price, for which `value` is null, and the proposed one. */
export function MovePriceOptions({ proposal, value, onChange }) {
  const { t } = useTranslation();
  const { totalPrice, currency } = proposal.reservation;
  const difference = Number(proposal.priceDifference);
  const renderPrice = (price) => <Text variant="section">{formatMoney(price, currency)}</Text>;
  if (difference === 0) {
    return <ListRow title={t('calendar.move.samePrice')} trailing={renderPrice(totalPrice)} />;
  }

  const differenceKey = difference > 0 ? 'priceIncrease' : 'priceDecrease';
  const options = [
    { price: null, title: t('calendar.move.keepPrice') },
    {
      price: proposal.proposedPrice,
      title: t('calendar.move.useRates'),
      subtitle: t(`calendar.move.${differenceKey}`, {
        amount: formatMoney(Math.abs(difference), currency),
      }),
    },
  ];
  return (
    <View role="radiogroup" aria-label={t('calendar.move.totalPrice')}>
      {options.map(({ price, title, subtitle }) => (
        <ListRow
          key={title}
          role="radio"
          aria-checked={price === value}
          leading={
            <Icon
              name={price === value ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={price === value ? 'primary' : 'textMuted'}
            />
          }
          title={title}
          subtitle={subtitle}
          trailing={renderPrice(price ?? totalPrice)}
          onPress={() => onChange(price)}
        />
      ))}
    </View>
  );
}
