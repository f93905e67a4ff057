import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Notice, SettingsGroup, Text, ValueRow } from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { formatMoney, formatNumber } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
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
      {tax.untaxedStayCount > 0 && <UntaxedStays tax={tax} />}
    </>
  );
}

function UntaxedStays({ tax: { untaxedStayCount, untaxedStays } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice
        tint="amber"
        title={t('touristTax.month.untaxedStays', { count: untaxedStayCount })}
        message={t('touristTax.month.untaxedHint')}
      />
      <ListCard>
        {untaxedStays.map(({ reservationId, mainGuestName, firstNight, nightCount }) => (
          <ListRow
            key={reservationId}
            title={mainGuestName}
            subtitle={joinDetails(
              formatDateRange(firstNight, shiftDate(firstNight, nightCount)),
              t('common.nightCount', { count: nightCount }),
            )}
            onPress={() => navigation.navigate('Bill', { reservationId })}
          />
        ))}
      </ListCard>
    </>
  );
}
