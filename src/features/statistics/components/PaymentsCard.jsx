import { useTranslation } from 'react-i18next';

import { RowsCard } from './RowsCard';
import { ValueRow } from './ValueRow';
import { Divider, IconTile } from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';

const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  channel: 'web',
};

export function PaymentsCard({ statistics }) {
  const { t } = useTranslation();
  const { paymentsByMethod, paymentTotal, currency } = statistics;
  return (
    <RowsCard title={t('statistics.figures.payments.name')}>
      {paymentsByMethod.map(({ method, amount }) => (
        <ValueRow
          key={method}
          leading={<IconTile icon={METHOD_ICONS[method]} size={32} />}
          title={t(`payments.methods.${method}`)}
          value={formatMoney(amount, currency)}
        />
      ))}
      <Divider />
      <ValueRow title={t('statistics.total')} value={formatMoney(paymentTotal, currency)} isTotal />
    </RowsCard>
  );
}
