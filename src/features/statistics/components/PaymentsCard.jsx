import { useTranslation } from 'react-i18next';

import { RowsCard } from './RowsCard';
import { Divider, IconTile, ValueRow } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';
import { ICONS_BY_METHOD } from '../../payments/paymentMethods';

export function PaymentsCard({ statistics }) {
  const { t } = useTranslation();
  const { paymentsByMethod, paymentTotal, currency } = statistics;
  if (paymentsByMethod.length === 0) return null;

  return (
    <RowsCard title={t('statistics.figures.payments.name')}>
      {paymentsByMethod.map(({ method, amount }) => (
        <ValueRow
          key={method}
          leading={<IconTile icon={ICONS_BY_METHOD[method]} size={32} />}
          title={t(`payments.methods.${method}`)}
          value={formatMoney(amount, currency)}
        />
      ))}
      <Divider />
      <ValueRow title={t('statistics.total')} value={formatMoney(paymentTotal, currency)} isTotal />
    </RowsCard>
  );
}
