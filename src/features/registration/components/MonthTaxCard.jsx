import { useTranslation } from 'react-i18next';

import { SettingsGroup, Text, ValueRow } from '../../../components';
import { formatMoney, formatNumber } from '../../../utils/numberFormats';
import { TAX_CURRENCY } from '../codeLists';

export function MonthTaxCard({ tax }) {
  const { t } = useTranslation();
  return (
    <>
      <SettingsGroup title={t('touristTax.title')}>
        {['taxedNightCount', 'exemptNightCount'].map((name) => (
          <ValueRow
            key={name}
            title={t(`touristTax.month.${name}`)}
            value={formatNumber(tax[name])}
          />
        ))}
        {['municipalAmount', 'promotionAmount', 'amount'].map((name) => (
          <ValueRow
            key={name}
            title={t(`touristTax.month.${name}`)}
            value={formatMoney(tax[name], TAX_CURRENCY)}
            isTotal={name === 'amount'}
          />
        ))}
      </SettingsGroup>
      <Text variant="caption" color="textMuted">
        {t('touristTax.month.hint')}
      </Text>
    </>
  );
}
