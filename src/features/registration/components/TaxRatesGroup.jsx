import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup, TextButton } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { TAX_CURRENCY } from '../codeLists';

export function TaxRatesGroup({ rates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('touristTax.title')}>
      {rates.map((rate) => (
        <ListRow
          key={rate.id}
          leading={<IconTile icon="cash-multiple" tint="amber" />}
          title={t('touristTax.rate.perNight', { amount: formatMoney(rate.amount, TAX_CURRENCY) })}
          subtitle={t('touristTax.rate.from', {
            date: formatDate(rate.validFrom, 'dayMonthWithYear'),
          })}
          onPress={() => navigation.navigate('TaxRateForm', { rate, canDelete: rates.length > 1 })}
        />
      ))}
      <TextButton
        icon="plus"
        label={t('touristTax.rate.add')}
        requiresConnection
        onPress={() => navigation.navigate('TaxRateForm')}
      />
    </SettingsGroup>
  );
}
